/**
 * An expected "no". `new Refusal(409, "rides:alreadyRiding")` answers with the code `alreadyRiding`
 * and the text at `errors.alreadyRiding` in that catalogue. `details` fill the text and are sent too;
 * `field` names the input at fault.
 */
export class Refusal extends Error {
  constructor(status, key, { field, ...details } = {}) {
    super(key);
    const [catalogue, code] = key.split(":");
    Object.assign(this, { status, code, textKey: `${catalogue}:errors.${code}`, field, details });
  }
}

/** Refuses one input that passed its schema, in the words of a key such as `input:required`. */
export class InvalidInput extends Error {
  constructor(field, key) {
    super(key);
    this.validation = [{ instancePath: `/${field}`, message: key }];
  }
}

/** Someone else's record gets the same answer as one that does not exist. */
export function found(record) {
  if (!record) throw new Refusal(404, "http:notFound");
  return record;
}
