import { useRef } from "react";
import { newKey } from "../../../services/idempotency.js";

/** Wraps `sendRequest(values, idempotencyKey)`. Retrying the same `values` after a failure reuses the key. */
export function useIdempotentRequest(sendRequest) {
  const pendingRequest = useRef(null);
  return async (values) => {
    const payload = JSON.stringify([values]);
    if (pendingRequest.current?.payload !== payload) pendingRequest.current = { payload, key: newKey() };
    const response = await sendRequest(values, pendingRequest.current.key);
    pendingRequest.current = null;
    return response;
  };
}
