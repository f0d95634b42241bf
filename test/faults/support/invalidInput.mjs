import { limits } from "@payana/common/limits.js";

// Enough for a field whose schema admits only an id or a fixed set of values.
const basicInvalidValues = [null, "a\0b", "constructor", "00000000-0000-4000-8000-000000000000"];

const invalidValues = [
  ...basicInvalidValues,
  "",
  "\ud800",
  "%_'\"\\{{x}}$t(x)",
  "9".repeat(3000),
  "0000-01-01",
  "9999-12-31T23:59:59Z",
  -1,
  1e-320,
  2 ** 40 * 100,
  [{}],
  { toString: 1 }
];

/** Yields each invalid value, then copies of `value` with one nested property replaced by one. */
function* generateMutations(value) {
  yield* invalidValues;
  if (typeof value !== "object" || value === null) return;
  for (const key of Object.keys(value)) {
    for (const mutation of generateMutations(value[key])) {
      yield Object.assign(structuredClone(value), { [key]: mutation });
    }
  }
}

/** Returns `{location, name, value}` for every mutation of every field, optional fields included. */
export const listFieldMutations = ({ fields }, request) =>
  fields.flatMap(({ location, name, schema }) => {
    const isConstrained = schema.format === "uuid" || schema.type === "boolean" || "enum" in schema;
    const values = isConstrained ? basicInvalidValues : generateMutations(request[location][name]);
    return Array.from(values, (value) => ({ location, name, value }));
  });

export const malformedBodies = [
  { rawBody: '{"truncated', expectedStatus: 400 },
  { rawBody: '{"text":"\\u0000"}', expectedStatus: 400 },
  { rawBody: '{"__proto__":{"role":"admin"}}', expectedStatus: 400 },
  { rawBody: "[".repeat(20_000) + "]".repeat(20_000), expectedStatus: 400 },
  { rawBody: JSON.stringify({ text: "x".repeat(limits.bodyBytes) }), expectedStatus: 413 }
];

/** A route may accept or reject these, depending on whether it reads its body and these headers. */
export const unusualRequests = [
  { rawBody: "null" },
  { rawBody: "[7]" },
  { rawBody: "hello", headers: { "content-type": "text/plain" } },
  { headers: { "accept-language": "constructor;q=,,*", "idempotency-key": "k".repeat(1000) } }
];
