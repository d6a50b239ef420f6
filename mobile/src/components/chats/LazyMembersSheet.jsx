// A phone's bundle holds all of the app's code.
export { MembersSheet as LazyMembersSheet } from './MembersSheet';
