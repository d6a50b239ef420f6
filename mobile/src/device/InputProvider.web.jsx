/** A browser delivers pointer events and makes room for its keyboard without a provider. */
export function InputProvider({ children }) {
  return children;
}
