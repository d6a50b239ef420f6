import fc from 'fast-check';
import { encodeBody } from '../access/calls.js';
import { createValueArbitrary, cursorArbitrary } from './badValues.js';

const EXTRA_FIELDS = ['id', 'enterpriseId', '__proto__'];
const RAW_BODIES = [
  'null',
  '"text"',
  '[]',
  '{"a":1e999}',
  "{'a':1}",
  '\0',
  `{"extra":${'['.repeat(20_000)}${']'.repeat(20_000)}}`,
];
const HEADERS = [
  { 'Accept-Language': 'zh-TW;q=x, *;;' },
  { 'Accept-Language': '__proto__' },
  { 'Content-Type': 'text/plain' },
  { 'Content-Type': 'application/json; charset=unknown' },
  { 'Content-Type': 'multipart/form-data' },
  { 'Content-Type': ';' },
  { 'Content-Encoding': 'gzip' },
  { 'Idempotency-Key': 'k'.repeat(300) },
  { Range: 'bytes=999999-' },
  { 'If-Match': '"other"' },
  { 'X-Forwarded-For': 'unknown' },
];

/** Lists the key path of every value below `value`. */
function listKeyPaths(value, parentPath) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [...parentPath, key],
    ...listKeyPaths(child, [...parentPath, key]),
  ]);
}

/** Returns a copy of `container` with `value` at the key path. An undefined `value` leaves the field out of JSON. */
function replaceValue(container, [key, ...childPath], value) {
  const child = childPath.length > 0 ? replaceValue(container?.[key], childPath, value) : value;
  return Array.isArray(container)
    ? container.map((item, index) => (String(index) === key ? child : item))
    : { ...container, [key]: child };
}

/** The fields of `call`, the optional ones of its zod `schemas`, and some that no schema has. */
function listTargetPaths(call, schemas) {
  const listAbsentPaths = (part, fields) =>
    fields.filter((field) => !Object.hasOwn(call[part] ?? {}, field)).map((field) => [part, field]);
  return [
    ...['params', 'query', 'body', 'file'].flatMap((part) => listKeyPaths(call[part], [part])),
    ...['query', 'body'].flatMap((part) => listAbsentPaths(part, Object.keys(schemas[part]?.shape ?? {}))),
    ...(call.method === 'GET' ? [['query', 'userId']] : listAbsentPaths('body', EXTRA_FIELDS)),
  ];
}

function createFieldMutationArbitrary(call, schemas, knownTexts) {
  const changeArbitraries = listTargetPaths(call, schemas).map((keyPath) => {
    const validValue = keyPath.reduce((value, key) => value?.[key], call);
    const valueArbitrary = createValueArbitrary(validValue, knownTexts);
    const isCursor = keyPath.at(-1) === 'cursor';
    return fc.tuple(
      fc.constant(keyPath),
      isCursor ? fc.oneof({ arbitrary: cursorArbitrary, weight: 4 }, valueArbitrary) : valueArbitrary,
    );
  });
  return fc
    .array(fc.oneof(...changeArbitraries), { minLength: 1, maxLength: 2 })
    .map((changes) => changes.reduce((changedCall, change) => replaceValue(changedCall, ...change), call));
}

/** Returns an arbitrary of the valid `call` with changed fields, a broken body or a bad header. */
export function createMutatedCallArbitrary(call, schemas, knownTexts) {
  const { text } = encodeBody(call);
  const truncatedBodyArbitrary = fc.nat(text.length).map((length) => text.slice(0, length));
  return fc.oneof(
    { arbitrary: createFieldMutationArbitrary(call, schemas, knownTexts), weight: 8 },
    fc.oneof(truncatedBodyArbitrary, fc.constantFrom(...RAW_BODIES)).map((rawBody) => ({ ...call, rawBody })),
    fc.constantFrom(...HEADERS).map((headers) => ({ ...call, headers: { ...call.headers, ...headers } })),
  );
}
