import { LoadError } from './LoadError';
import { LoadingState } from './LoadingState';

/** Renders `children(data)` for a useResource, with its loading, offline and error states. */
export function ResourceView({ resource, errorStyle, children }) {
  return (
    <>
      <LoadError resource={resource} style={errorStyle} />
      {resource.isLoading && <LoadingState />}
      {resource.data && children(resource.data)}
    </>
  );
}
