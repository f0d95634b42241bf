import { createHttp } from "@payana/common/api/client.js";
import { onlineManager } from "@tanstack/react-query";
import { create } from "zustand";
import { apiUrl } from "./apiUrl.js";
import { i18n } from "./i18n.js";
import { queryClient } from "./queryClient.js";
import { storage } from "./storage.js";

/** A rider's or staff member's token, kept across reloads and tabs, and the `http` that sends it. */
export function createSession(role) {
  const key = `payana.${role}`;
  const useToken = create(() => storage.getItem(key));

  function adopt(token) {
    const previous = useToken.getState();
    if (token === previous) return;
    // Nothing of one person's may show to the next. Queries marked `meta: {public: true}` stay.
    if (previous) queryClient.removeQueries({ predicate: (query) => !query.meta?.public });
    useToken.setState(token, true);
  }

  function open(token) {
    storage.setItem(key, token);
    adopt(token);
  }

  function close() {
    storage.removeItem(key);
    adopt(null);
  }

  addEventListener("storage", () => adopt(storage.getItem(key)));

  const http = createHttp({
    baseUrl: apiUrl,
    i18n,
    getToken: useToken.getState,
    onSignedOut: close,
    onReachable: (reachable) => onlineManager.setOnline(reachable)
  });

  return { role, http, useToken, open, close };
}
