import { Redirect, useLocalSearchParams } from "expo-router";
import { useLayoutEffect } from "react";
import { firstScreenOf, rememberInvitation, useSession } from "@/state/session";

/** A friend's link leaves their code for the profile step. */
export function InvitationLink() {
  const { code } = useLocalSearchParams();
  useLayoutEffect(() => void rememberInvitation(code), [code]);
  return <Redirect href={useSession(firstScreenOf)} />;
}
