import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { useEffect } from "react";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { showError } from "@/services/toasts";
import { onSessionEnd } from "@/state/session";

/** What the rider has typed and the server does not have yet. It outlives the screen and the app. */
const useUnsent = create(
  persist(() => ({ drafts: {}, messages: [] }), {
    name: "payana.unsent",
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ drafts, messages }) => ({
      drafts,
      messages: messages.map((message) => ({ ...message, state: "failed" }))
    })
  })
);

onSessionEnd(() => useUnsent.setState({ drafts: {}, messages: [] }));

const changeMessages = (change) => useUnsent.setState(({ messages }) => ({ messages: change(messages) }));

const mark = (id, state) =>
  changeMessages((all) => all.map((message) => (message.id === id ? { ...message, state } : message)));

const forget = (id) => changeMessages((all) => all.filter((message) => message.id !== id));

export function useDraft(thread) {
  const setDraft = (text) =>
    useUnsent.setState(({ drafts }) => ({ drafts: { ...drafts, [thread]: text || undefined } }));
  return [useUnsent(({ drafts }) => drafts[thread] ?? ""), setDraft];
}

/** A thread's messages, with those on their way. A message's id is its key, so a resend never doubles it. */
export function useSending({ thread, delivered, send }) {
  const written = useUnsent(({ messages }) => messages).filter((message) => message.thread === thread);
  const hasArrived = ({ id }) => delivered.some(({ clientKey }) => clientKey === id);
  const unsent = written.filter((message) => !hasArrived(message));

  // A message can arrive although the answer to it was lost.
  const arrivedId = written.find(hasArrived)?.id;
  useEffect(() => void (arrivedId && forget(arrivedId)), [arrivedId]);

  async function deliver({ id, text }) {
    mark(id, "sending");
    try {
      await send(text, id);
      forget(id);
    } catch (error) {
      mark(id, "failed");
      if (!error.unanswered) showError(error);
    }
  }

  function write(text) {
    const message = { id: randomUUID(), thread, sender: "rider", text };
    changeMessages((all) => [...all, message]);
    deliver(message);
  }

  return { messages: [...delivered, ...unsent], write, resend: deliver };
}
