import { translateFieldErrors, validateInput } from '@daybench/rules/validation';
import { getTranslator } from './translator.js';

// SQLITE_IOERR_SHMSIZE: the index of the write-ahead log could not grow.
const DISK_FULL_CODES = ['SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE', 'ENOSPC'];

/** An expected refusal. Its message is the translation `errors.<code>`, interpolated with `values`. */
export class ApiError extends Error {
  constructor(status, code, { values, fieldErrors, retryAfterSeconds } = {}) {
    super(code);
    this.status = status;
    this.code = code;
    this.values = values;
    this.fieldErrors = fieldErrors;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export class ForbiddenError extends ApiError {
  constructor(code = 'forbidden', values) {
    super(403, code, { values });
  }
}

export class NotFoundError extends ApiError {
  constructor() {
    super(404, 'notFound');
  }
}

export class ConflictError extends ApiError {
  constructor(code = 'stateChanged', values) {
    super(409, code, { values });
  }
}

/** A 422 for a rule that needs stored data. Its message also appears under `fieldPath`. */
export class FieldError extends ApiError {
  constructor(fieldPath, code, values) {
    super(422, code, { values, fieldErrors: { [fieldPath]: { key: `errors.${code}`, values } } });
  }
}

/** Returns the output of `schema` for `input`, or throws a 422 that lists each invalid field. */
export function parseInput(schema, input) {
  const { data, fieldErrors } = validateInput(schema, input);
  if (fieldErrors) throw new ApiError(422, 'invalid', { fieldErrors });
  return data;
}

export function isDiskFullError(error) {
  return DISK_FULL_CODES.includes(error.code);
}

/** Maps any thrown value to an ApiError, and logs it when it is unexpected. */
export function toApiError(error, logger) {
  if (error instanceof ApiError) return error;
  // Express and its body parser mark a client's mistake with a 4xx `status`.
  if (error.status === 413) return new ApiError(413, 'tooLarge');
  if (error.status === 404) return new NotFoundError();
  if (error.status >= 400 && error.status < 500) return new ApiError(400, 'unreadable');
  logger.error(error);
  return isDiskFullError(error) ? new ApiError(503, 'diskFull') : new ApiError(500, 'internal');
}

export function serializeError(error, locale) {
  const translate = getTranslator(locale);
  return {
    code: error.code,
    message: translate(`errors.${error.code}`, error.values),
    fields: translateFieldErrors(error.fieldErrors ?? {}, translate),
  };
}
