import { randomUUID } from 'node:crypto';

const FORMAT_SAMPLES = {
  date: '2026-01-01',
  'date-time': '2999-01-01T00:00:00.000Z',
};

/** The alternatives of a JSON Schema union, or `schema` itself. */
export function listVariants(schema) {
  return (schema.anyOf ?? schema.oneOf)?.flatMap(listVariants) ?? [schema];
}

/** The smallest value that `schema` accepts, without optional properties. */
export function createSampleValue(schema) {
  const [variant] = listVariants(schema);
  if (variant.enum) return variant.enum[0];
  switch (variant.type) {
    case 'object':
      return Object.fromEntries(
        (variant.required ?? []).map(name => [name, createSampleValue(variant.properties[name])]),
      );
    case 'array':
      return Array.from({ length: variant.minItems ?? 0 }, () => createSampleValue(variant.items));
    case 'integer':
    case 'number':
      return Math.max(variant.minimum ?? 1, 1);
    case 'boolean':
      return true;
    default:
      return variant.format === 'uuid'
        ? randomUUID()
        : (FORMAT_SAMPLES[variant.format] ?? 'sample');
  }
}
