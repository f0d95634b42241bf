import { Stack } from "expo-router";
import { useBookings } from "@/screens/bookings/use-bookings";
import { useResumeRide } from "@/screens/home/current-ride";
import { SafetyFrame } from "@/screens/safety/safety-frame";
import { useLiveUpdates } from "./use-live-updates";
import { useProfileSync } from "./use-profile-sync";
import { useStackOptions } from "./use-stack-options";

/** Holds every signed-in screen. Hooks that must run whichever of them is open are called here. */
export function RiderLayout() {
  useLiveUpdates();
  useProfileSync();
  useBookings();
  useResumeRide();

  return (
    <SafetyFrame>
      <Stack screenOptions={useStackOptions()} />
    </SafetyFrame>
  );
}
