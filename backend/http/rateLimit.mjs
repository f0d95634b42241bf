import rateLimit from "@fastify/rate-limit";
import { MINUTE } from "@payana/common/durations.js";
import { Refusal } from "../refusal.mjs";

// Mobile carriers put many riders behind one address, and the companion apps' server speaks for all drivers.
const SHARED_ADDRESS_FACTOR = 10;

/** The key that limits count a client by. An IPv6 client controls a whole /64, so that counts as one address. */
export const normalizeAddress = (ip = "") => rateLimit.normalizeIP(ip);

/** Counts each signed-in caller alone, and others by address. A route may set `config.rateLimit`. */
export const limitRates = (api, { requestsPerMinute }) =>
  api.register(rateLimit, {
    timeWindow: MINUTE,
    cache: 100_000,
    keyGenerator: (request) => request.actor?.id ?? normalizeAddress(request.ip),
    max: (request) => requestsPerMinute * (request.actor?.id ? 1 : SHARED_ADDRESS_FACTOR),
    addHeadersOnExceeding: {
      "x-ratelimit-limit": false,
      "x-ratelimit-remaining": false,
      "x-ratelimit-reset": false
    },
    errorResponseBuilder: (_, { max }) => new Refusal(429, "http:tooManyRequests", { most: max })
  });
