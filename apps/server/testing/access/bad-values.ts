import { z } from 'zod';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);

// All values here are JSON text, since some have no JavaScript value that gives them.
const WRONG_TYPES = [
  'null',
  'true',
  '7',
  '"seven"',
  '[]',
  '[null]',
  '{}',
  '{"toString":1}',
  nested(5000),
];
const NUMBERS = [
  '-1',
  '-0',
  '0.5',
  '1e-320',
  '2147483648',
  '9007199254740993',
  '1e308',
  '-1e308',
  '1e999',
];
const TEXTS = [
  '',
  ' \n',
  'a\0b',
  'a\ud800b',
  '\udc00',
  `'"; drop table users; -- %_\\ <script> \u202e {{emergency}} $t(common:demo_notice) \r\nX-Extra: 1`,
];
const BY_FORMAT = { date: ['9999-12-31', '0000-01-01', '2027-02-30'], uuid: [UNKNOWN_ID] };
const CURSORS = [`99999999999999_${UNKNOWN_ID}`, `1_\0`];

function valuesFor(name, field) {
  const json = (values) => values.map((value) => JSON.stringify(value));
  if (field.type === 'number' || field.type === 'integer')
    return [...NUMBERS, ...json([field.minimum ?? 0, field.maximum ?? 0])];
  if (field.type !== 'string') return [];
  const longest = field.maxLength ?? 100;
  return json([
    ...TEXTS,
    ...(BY_FORMAT[field.format] ?? []),
    ...(name === 'cursor' ? CURSORS : []),
    '9'.repeat(longest),
    'x'.repeat(longest + 1),
    // Any shortening of this cuts a character in half.
    `x${'🌊'.repeat((longest - 1) / 2)}`,
    // Grows when it is normalised.
    'ﷺ'.repeat(longest),
  ]);
}

function* fieldsOf(schema, path) {
  for (const field of schema.anyOf ?? schema.oneOf ?? [schema]) {
    if (path.length > 0) yield { path, field };
    for (const [name, inner] of Object.entries(field.properties ?? {}))
      yield* fieldsOf(inner, [...path, name]);
    if (field.items) yield* fieldsOf(field.items, [...path, 0]);
  }
}

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = typeof key === 'number' ? [...(value ?? [])] : { ...value };
  copy[key] = replaced(copy[key], rest, replacement);
  return copy;
}

/**
 * For every field of the schema, at any depth: `sound` with that field spoilt in each way, or left
 * out. Each has a `label`, its `json` text, and whether the schema finds it `valid`.
 */
export function spoil(schema, sound = {}) {
  const cases = new Map();
  const described = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  for (const { path, field } of fieldsOf(described, [])) {
    const around = JSON.stringify(replaced(sound, path, '<value>'));
    for (const value of [...WRONG_TYPES, ...valuesFor(path.at(-1), field)])
      cases.set(
        around.replace('"<value>"', () => value),
        `${path.join('.')} = ${value.slice(0, 30)}`,
      );
    cases.set(JSON.stringify(replaced(sound, path, undefined)), `no ${path.join('.')}`);
  }
  return [...cases].map(([json, label]) => ({
    json,
    label,
    valid: schema.safeParse(JSON.parse(json)).success,
  }));
}

/** Bodies and frames that are not a JSON object at all. */
export const NOT_OBJECTS = [
  '{"type":',
  '[]',
  '"text"',
  '\0',
  nested(8000),
  '{"a":'.repeat(3000),
].map((text) => Buffer.from(text));

/** Percent-encoded, as they stand in an address. */
export const BAD_ESCAPES = [
  '%',
  '%ff',
  '%00',
  '%ED%A0%80',
  '%2e%2e%2f%2e%2e%2fetc',
  'x'.repeat(5000),
];
