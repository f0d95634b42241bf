/** An Idempotency-Key. `crypto.randomUUID` is missing on pages served without TLS. */
export const newKey = () => crypto.getRandomValues(new Uint32Array(4)).join("-");
