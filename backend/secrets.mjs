import crypto from "node:crypto";

const IV_BYTES = 12;
const TAG_BYTES = 16;
// Without 0, 1, I, L and O, which are mistaken for each other.
const READABLE = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

const randomText = (alphabet, length) =>
  Array.from({ length }, () => alphabet[crypto.randomInt(alphabet.length)]).join("");

export const randomDigits = (length) => randomText("0123456789", length);
export const randomReadable = (length) => randomText(READABLE, length);
export const randomToken = () => crypto.randomBytes(24).toString("base64url");

/** Tokens are too random to guess from a plain hash, so they outlive a change of APP_SECRET. */
export const hashToken = (token) => crypto.hash("sha256", token, "base64url");

export const sameSecret = (a, b) =>
  crypto.timingSafeEqual(Buffer.from(hashToken(a)), Buffer.from(hashToken(b)));

export function createSecrets({ appSecret, dataKey }) {
  const cipherKey = Buffer.from(dataKey, "hex");
  const keyedHash = (key) => (purpose, text) =>
    crypto.createHmac("sha256", key).update(`${purpose}\n${text}`).digest("base64url");
  const digest = keyedHash(appSecret);

  return {
    /** A keyed hash of something guessable, such as a code. */
    digest,
    /** The same, for one that must outlive a change of APP_SECRET. */
    lastingDigest: keyedHash(Buffer.from(crypto.hkdfSync("sha256", cipherKey, "", "digest", 32))),

    /** A value that a client can carry and read, but not change. */
    sign(purpose, value) {
      const body = Buffer.from(JSON.stringify(value)).toString("base64url");
      return `${body}.${digest(purpose, body)}`;
    },
    readSigned(purpose, signed) {
      const [body] = signed.split(".", 1);
      if (!sameSecret(signed, `${body}.${digest(purpose, body)}`)) return null;
      return JSON.parse(Buffer.from(body, "base64url"));
    },

    seal(value) {
      const iv = crypto.randomBytes(IV_BYTES);
      const cipher = crypto.createCipheriv("aes-256-gcm", cipherKey, iv);
      const body = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
      return Buffer.concat([iv, body, cipher.getAuthTag()]).toString("base64url");
    },
    unseal(sealed) {
      const bytes = Buffer.from(sealed, "base64url");
      const decipher = crypto.createDecipheriv("aes-256-gcm", cipherKey, bytes.subarray(0, IV_BYTES));
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      return JSON.parse(
        Buffer.concat([decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()])
      );
    }
  };
}
