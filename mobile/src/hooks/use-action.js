import { hashKey, useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import { refreshTopic } from "@/services/query-client";
import { showError } from "@/services/toasts";

function showInForm(form, fields = {}) {
  const known = Object.entries(fields).filter(([name]) => form.getValues(name) !== undefined);
  known.forEach(([name, message], index) => form.setError(name, { message }, { shouldFocus: index === 0 }));
  return known.length > 0;
}

/**
 * A TanStack mutation with `start(input)`, which ignores a second tap. `run(input, key)` gets the same
 * idempotency key for the same input until one try succeeds. A failure shows beside the fields of `form`
 * or in a toast, unless `onError` returns true. Success refreshes the topics in `refresh`.
 */
export function useAction({ run, form, refresh = [], onSuccess, onError }) {
  const attempt = useRef(null);
  const running = useRef(false);

  function keyFor(input) {
    const hash = hashKey([input]);
    if (attempt.current?.hash !== hash) attempt.current = { hash, key: randomUUID() };
    return attempt.current.key;
  }

  const mutation = useMutation({
    mutationFn: (input) => run(input, keyFor(input)),
    onSuccess(result, input) {
      running.current = false;
      attempt.current = null;
      refresh.forEach((topic) => refreshTopic(topic));
      return onSuccess?.(result, input);
    },
    onError(error, input) {
      running.current = false;
      if (onError?.(error, input) === true || (form && showInForm(form, error.fields))) return;
      showError(error, { retry: error.unanswered ? () => start(input) : undefined });
    }
  });

  function start(input) {
    if (running.current) return;
    running.current = true;
    mutation.mutate(input);
  }

  return { ...mutation, start };
}
