import { MINUTE, SECOND } from "@payana/common/durations.js";
import { metresBetween } from "@payana/common/geo.js";
import { useQuery } from "@tanstack/react-query";
import * as Location from "expo-location";
import { useIsFocused } from "expo-router";
import { Linking } from "react-native";
import { usePlaceAt } from "./place-queries";

const JITTER_METRES = 25;
const ROUGH_METRES = 300;
const FIX_EVERY = 20 * SECOND;
const FIX_LASTS = 2 * MINUTE;

/** Asks by itself only once. After a refusal it is for the rider to ask. */
async function readPermission() {
  const permission = await Location.getForegroundPermissionsAsync();
  return permission.status === "undetermined" ? Location.requestForegroundPermissionsAsync() : permission;
}

export async function readPosition() {
  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    maximumAge: 0,
    mayShowUserSettingsDialog: false
  });
  return { lat: coords.latitude, lng: coords.longitude, rough: coords.accuracy > ROUGH_METRES };
}

const ignoreJitter = (last, next) =>
  last?.rough === next.rough && metresBetween(last, next) < JITTER_METRES ? last : next;

function useDevicePoint() {
  const focused = useIsFocused();
  const permission = useQuery({
    queryKey: ["device", "permission"],
    queryFn: readPermission,
    networkMode: "always",
    refetchOnMount: false
  });
  const granted = Boolean(permission.data?.granted);
  const fix = useQuery({
    queryKey: ["device", "position"],
    queryFn: readPosition,
    networkMode: "always",
    enabled: granted && focused,
    staleTime: FIX_EVERY,
    refetchInterval: FIX_EVERY,
    structuralSharing: ignoreJitter,
    // A waking app must see at once that its last fix is old, not only when the next one comes.
    notifyOnChangeProps: "all"
  });

  async function locate() {
    if (granted) return fix.refetch();
    if (permission.data?.canAskAgain === false) return Linking.openSettings();
    await Location.requestForegroundPermissionsAsync();
    return permission.refetch();
  }

  // Where the phone was before a ride, or before it slept, must never become the next pickup.
  const fresh = granted && Date.now() - fix.dataUpdatedAt < FIX_LASTS;
  const denied = !permission.isPending && !granted;
  const lost = !fresh && fix.errorUpdatedAt > fix.dataUpdatedAt;
  return { point: fresh ? fix.data : null, trouble: (denied && "denied") || (lost && "lost"), locate };
}

/**
 * Where the device is: its `point` on our map, and the named `place` if that is exact enough for a pickup.
 * Otherwise `trouble` is "denied", "lost", "outside" or "rough". `locate()` tries again.
 */
export function useHere() {
  const device = useDevicePoint();
  const named = usePlaceAt(device.point);
  const outside = named.error?.code === "areaNotServed";
  const trouble = device.trouble || (outside && "outside") || (device.point?.rough && "rough");

  return {
    point: outside ? null : device.point,
    place: trouble ? null : named.data,
    locating: !trouble && named.isPending && !named.isPaused,
    trouble,
    locate: device.locate
  };
}
