import { SECOND, secondsBetween } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { useQuery } from "@tanstack/react-query";
import * as Location from "expo-location";
import { Linking } from "react-native";
import { readPosition } from "@/screens/places/use-here";
import { queryClient } from "@/services/query-client";

const queryKey = ["device", "sosPosition"];

/** Never asks for permission by itself: no dialog may come between a rider and 112. */
async function readIfAllowed() {
  if (!(await Location.getForegroundPermissionsAsync()).granted) return null;
  return { ...(await readPosition()), readAt: Date.now() };
}

/** Follows the phone while `enabled`. Its data is null when location is not allowed. */
export const useSosPosition = ({ enabled }) =>
  useQuery({
    queryKey,
    queryFn: readIfAllowed,
    enabled,
    networkMode: "always",
    refetchInterval: limits.pollSeconds * SECOND,
    refetchIntervalInBackground: true
  });

/** The last reading as the server takes it, if there is one. */
export function lastPosition() {
  const fix = queryClient.getQueryData(queryKey);
  return fix && { lat: fix.lat, lng: fix.lng, ageSeconds: Math.abs(secondsBetween(fix.readAt, Date.now())) };
}

export async function allowLocation() {
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  await (granted || !canAskAgain ? Linking.openSettings?.() : Location.requestForegroundPermissionsAsync());
  await queryClient.refetchQueries({ queryKey });
}
