// Apart from the schemas, so that the app can list records at its start without loading zod.
export const MAX_PAGE_SIZE = 200;
