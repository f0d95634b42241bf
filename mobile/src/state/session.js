import AsyncStorage from "@react-native-async-storage/async-storage";
import { useState } from "react";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export const useSession = create(
  persist(() => ({ token: null, user: null, language: null, invitedByCode: null, restored: false }), {
    name: "payana.session",
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ restored, ...kept }) => kept,
    onRehydrateStorage: () => () => useSession.setState({ restored: true })
  })
);

export const beginSession = ({ token, user }) => useSession.setState({ token, user });
export const endSession = () => useSession.setState({ token: null, user: null, invitedByCode: null });
export const setUser = (user) => useSession.setState(({ token }) => (token ? { user } : {}));
export const rememberInvitation = (invitedByCode) => useSession.setState({ invitedByCode });

/** Null follows the device. The profile is told as soon as there is a signal. */
export const setLanguage = (language) => useSession.setState({ language });

/** Whatever keeps a rider's data on the device forgets it here. */
export const onSessionEnd = (forget) =>
  useSession.subscribe(({ token }, earlier) => earlier.token && !token && forget());

/** The signed-in rider. A screen on its way out after sign-out keeps the last one. */
export function useUser() {
  const user = useSession((session) => session.user);
  const [last, setLast] = useState(user);
  if (user && user !== last) setLast(user);
  return user ?? last;
}

export function stageOf({ token, user }) {
  if (!token) return "signedOut";
  if (user.deletionRequestedAt) return "leaving";
  return user.name ? "rider" : "newcomer";
}

const firstScreens = { signedOut: "/sign-in", leaving: "/keep-account", newcomer: "/welcome", rider: "/" };

export const firstScreenOf = (session) => firstScreens[stageOf(session)];
