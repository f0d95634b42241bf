import { useMutation, useQuery } from "@tanstack/react-query";
import { create } from "zustand";
import { queryClient } from "../../services/queryClient.js";
import { accounts, rider } from "../../services/rider.js";
import { clearDraft } from "../booking/useDraft.js";

export const useMe = () =>
  useQuery({ queryKey: ["me"], queryFn: accounts.me, enabled: Boolean(rider.useToken()) });

export const rememberUser = (user) => queryClient.setQueryData(["me"], user);

/** For a rider who chose to leave. A session that merely ran out keeps the booking form. */
export function forgetRider() {
  rider.close();
  clearDraft();
}

/** This browser forgets the session even when the server cannot be told. */
export const useSignOut = () => useMutation({ mutationFn: () => accounts.signOut(), onSettled: forgetRider });

/** Gives the function that makes a signed-in rider's SMS and mail follow a language. */
export function useMessageLanguage() {
  const signedIn = Boolean(rider.useToken());
  const { mutate } = useMutation({ mutationFn: (language) => accounts.updateProfile({ language }) });
  return signedIn ? mutate : undefined;
}

/** What a visitor still has to do, if anything. A ride needs a phone that the driver can call. */
export function missingStep(user, { forRide }) {
  if (!user) return "signIn";
  if (user.deletionRequestedAt) return "keep";
  if (!user.name) return "profile";
  return forRide && !user.phone ? "phone" : null;
}

export const useAccountRequest = create(() => null);

/** Opens the dialog that takes a visitor through the missing steps, then calls `onReady`. */
export const askForAccount = ({ forRide = false, onReady } = {}) =>
  useAccountRequest.setState({ forRide, onReady }, true);

export const dropAccountRequest = () => useAccountRequest.setState(null, true);
