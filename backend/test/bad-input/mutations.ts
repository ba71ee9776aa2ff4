import { createSampleValue, listVariants } from './sample-values';

const VALUES_BY_TYPE = { string: 'text', number: 7, boolean: true, array: [[]], object: { a: {} } };
const HUGE_NUMBER = 1e308;
const INT32_OVERFLOW = 2 ** 31;
// Longer than any text without a declared limit, and short enough for a URL or a header.
const OVERSIZED_LENGTH = 10_000;

/** `isInvalid` is false for a value that a route may accept, but must not fail on. */
export interface Mutation {
  path: (string | number)[];
  label: string;
  value: unknown;
  isInvalid: boolean;
}

const createInvalid = (label, value) => ({ path: [], label, value, isInvalid: true });
const createExtreme = (label, value) => ({ path: [], label, value, isInvalid: false });
const getJsonType = ({ type }) => (type === 'integer' ? 'number' : type);

function listTextMutations({ maxLength }, validValue) {
  return [
    createInvalid('NUL', `${validValue}\0`),
    createInvalid('oversized text', 'x'.repeat((maxLength ?? OVERSIZED_LENGTH) + 1)),
    createExtreme('empty text', ''),
    createExtreme('syntax characters', `'"\\%_:name $1 {,}`),
  ];
}

function listNumberMutations({ maximum }) {
  return [
    createInvalid('huge number', HUGE_NUMBER),
    createInvalid('huge negative number', -HUGE_NUMBER),
    createExtreme('maximum', maximum ?? INT32_OVERFLOW),
    createExtreme('tiny fraction', Number.MIN_VALUE),
  ];
}

/** Mutations that keep the type of a scalar. */
function listScalarMutations(variant, validValue) {
  if (variant.type === 'string') return listTextMutations(variant, validValue);
  return getJsonType(variant) === 'number' ? listNumberMutations(variant) : [];
}

function listChildMutations(key, childSchema, parent) {
  return listJsonMutations(childSchema, parent[key] ?? undefined).map(mutation => ({
    ...mutation,
    path: [key, ...mutation.path],
    value: Object.assign(structuredClone(parent), { [key]: mutation.value }),
  }));
}

function listContainerMutations({ properties = {}, items, maxItems }, validValue) {
  if (!items) {
    return Object.entries(properties).flatMap(([name, schema]) =>
      listChildMutations(name, schema, validValue),
    );
  }
  const item = validValue[0] ?? createSampleValue(items);
  return [
    createInvalid('oversized array', Array((maxItems ?? OVERSIZED_LENGTH) + 1).fill(item)),
    ...listChildMutations(0, items, validValue),
  ];
}

/** Copies of `validValue` that each differ from it in one field, at any depth. */
export function listJsonMutations(schema, validValue = createSampleValue(schema)): Mutation[] {
  const variants = listVariants(schema);
  const allowedTypes = variants.map(getJsonType);
  if (allowedTypes.every(type => type === undefined)) return [];
  return [
    ...Object.entries(VALUES_BY_TYPE)
      .filter(([type]) => !allowedTypes.includes(type))
      .map(([type, value]) => createInvalid(`type ${type}`, value)),
    createExtreme('null', null),
    ...variants.flatMap(variant => listScalarMutations(variant, validValue)),
    ...listContainerMutations(variants[0], validValue),
  ];
}

/** Mutations of a path, query or header parameter, whose values always arrive as text. */
export function listParameterMutations(parameter, validValue): Mutation[] {
  const [variant] = listVariants(parameter.schema);
  const isFreeText = variant.type === 'string' && !variant.enum && !variant.pattern;
  const mutations = [
    ...listScalarMutations(variant, validValue ?? createSampleValue(variant)),
    ...(isFreeText ? [] : [createInvalid('wrong type', 'Not valid!')]),
    ...(parameter.in === 'query' ? [createInvalid('repeated', ['1', '2'])] : []),
  ];
  return (
    mutations
      // fetch cannot send NUL in a header, and an empty path segment addresses another route.
      .filter(({ label }) => !(parameter.in === 'header' && label === 'NUL'))
      .filter(({ value }) => !(parameter.in === 'path' && value === ''))
      .map(mutation => ({ ...mutation, path: [parameter.name] }))
  );
}
