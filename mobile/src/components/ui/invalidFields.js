import { createContext, use, useEffect, useRef, useState } from 'react';
import { SPACING } from '../../theme/tokens';

/** Holds the Set of views of the fields that show an error. */
export const InvalidFieldsContext = createContext(null);

/** Returns the ref for a field's view, which is registered while `isInvalid`. */
export function useInvalidFieldRef(isInvalid) {
  const invalidFields = use(InvalidFieldsContext);
  const fieldRef = useRef(null);

  useEffect(() => {
    if (!isInvalid || !invalidFields) return undefined;
    const field = fieldRef.current;
    invalidFields.add(field);
    return () => {
      invalidFields.delete(field);
    };
  }, [invalidFields, isInvalid]);

  return fieldRef;
}

function measureTop(view, ancestor) {
  return new Promise((resolve) => view.measureLayout(ancestor, (left, top) => resolve(top)));
}

/** Scrolls the first of `invalidFields` into view at each new `submitError`. */
export function useScrollToInvalidField(submitError) {
  const [invalidFields] = useState(() => new Set());
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  useEffect(() => {
    if (!submitError || invalidFields.size === 0) return;
    Promise.all([...invalidFields].map((field) => measureTop(field, contentRef.current))).then((tops) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - SPACING.xl) }),
    );
  }, [invalidFields, submitError]);

  return { invalidFields, scrollRef, contentRef };
}
