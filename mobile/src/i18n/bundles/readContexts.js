/** Returns every module of each `require.context` in `contexts`. */
export function readContexts(...contexts) {
  return contexts.flatMap((context) => context.keys().map((filePath) => context(filePath)));
}
