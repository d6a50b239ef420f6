import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** Returns a function that loads the package `name` at its first call, synchronously. */
export function createLibraryLoader(name) {
  let library;
  return () => (library ??= require(name));
}
