import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { onSessionEnd } from "@/state/session";

const useQueue = create(
  persist(() => ({ sos: null }), { name: "payana.sos", storage: createJSONStorage(() => AsyncStorage) })
);

/** The SOS that the server does not have yet. It outlives a restart. */
export const useQueuedSos = () => useQueue(({ sos }) => sos);

/** `about` may hold a `bookingId`, and the `questionId` of a Ride watch question that this answers. */
export const queueSos = (about) =>
  useQueue.setState(({ sos }) => ({ sos: sos ?? { ...about, key: randomUUID() } }));

export const markDelivered = (key) =>
  useQueue.setState(({ sos }) => ({ sos: sos?.key === key ? null : sos }));

onSessionEnd(() => useQueue.setState({ sos: null }));
