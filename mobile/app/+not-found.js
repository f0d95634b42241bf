import { Redirect } from "expo-router";
import { firstScreenOf, useSession } from "@/state/session";

export default function NotFound() {
  return <Redirect href={useSession(firstScreenOf)} />;
}
