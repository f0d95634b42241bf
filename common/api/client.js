import axios from "axios";
import { SECOND } from "../durations.js";
import { limits } from "../limits.js";

/** The server's refusal, already in the rider's language, or the code `slow` or `unreachable`. */
export class ApiError extends Error {
  constructor({ code, message, fields, details }, status) {
    super(message);
    Object.assign(this, { code, fields, details, status });
  }

  /**
   * Without an answer, from the server or from its database, the call may or may not have happened.
   * So a retry reuses its idempotency key.
   */
  get unanswered() {
    return this.status === undefined || this.code === "unavailable";
  }
}

/**
 * An axios instance whose calls give the body or throw an ApiError. The modules beside this one
 * take it as `http`.
 */
export function createHttp({ baseUrl, i18n, getToken, onSignedOut, onReachable }) {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: limits.slowCallSeconds * SECOND,
    transitional: { clarifyTimeoutError: true }
  });

  http.interceptors.request.use((request) => {
    const token = getToken?.();
    if (token) request.headers.Authorization = `Bearer ${token}`;
    request.headers["Accept-Language"] = i18n.language;
    return request;
  });

  function unwrap(response) {
    onReachable?.(true);
    return response.data;
  }

  function explain(failure) {
    if (axios.isCancel(failure)) throw failure;
    const { response, config } = failure;
    const refusal = response?.data?.error;
    // A proxy's error page is no answer from Payana.
    onReachable?.(Boolean(refusal?.code));
    if (!refusal?.code) {
      const code = failure.code === "ETIMEDOUT" ? "slow" : "unreachable";
      throw new ApiError({ code, message: i18n.t(`common:${code}`) });
    }
    // A late answer to an earlier session must not end the present one.
    if (response.status === 401 && config.headers.Authorization === `Bearer ${getToken?.()}`) onSignedOut?.();
    throw new ApiError(refusal, response.status);
  }

  http.interceptors.response.use(unwrap, explain);
  return http;
}

export const withKey = (idempotencyKey) => ({ headers: { "Idempotency-Key": idempotencyKey } });
