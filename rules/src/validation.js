const MAX_REPORTED_ISSUE_COUNT = 200;
const TRANSLATION_KEY_PATTERN = /^\w+(\.\w+)+$/;

function describeMinimum({ origin, minimum, input }) {
  if (input === '') return { key: 'validation.required' };
  const key = { string: 'validation.minLength', array: 'validation.minItems' }[origin];
  return { key: key ?? 'validation.minValue', values: { limit: minimum } };
}

function describeMaximum({ origin, maximum }) {
  const key = { string: 'validation.maxLength', array: 'validation.maxItems' }[origin];
  return { key: key ?? 'validation.maxValue', values: { limit: maximum } };
}

function describeIssue(issue) {
  if (TRANSLATION_KEY_PATTERN.test(issue.message)) return { key: issue.message, values: issue.params };
  if (issue.code === 'too_small') return describeMinimum(issue);
  if (issue.code === 'too_big') return describeMaximum(issue);
  const isMissing = issue.input === undefined || issue.input === null;
  return { key: isMissing ? 'validation.required' : 'validation.invalid' };
}

/**
 * Returns `{ data }` for valid input. Otherwise returns `{ fieldErrors }`, which maps each dotted
 * field path to the `{ key, values }` of its first error message.
 */
export function validateInput(schema, input) {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { data: result.data };
  const fieldErrors = {};
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT))
    fieldErrors[issue.path.join('.')] ??= describeIssue(issue);
  return { fieldErrors };
}

/** Maps each field path in `fieldErrors` to the text returned by `translate(key, values)`. */
export function translateFieldErrors(fieldErrors, translate) {
  return Object.fromEntries(
    Object.entries(fieldErrors).map(([path, { key, values }]) => [path, translate(key, values)]),
  );
}
