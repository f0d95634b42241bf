import { MINUTE, SECOND } from "@payana/common/durations.js";
import { createServiceTime } from "@payana/common/time.js";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useReducer } from "react";
import { useTranslation } from "react-i18next";
import { service } from "@/services/http";

const untilKnown = { timeZone: "Asia/Kolkata", utcOffsetMinutes: 330, clockOffset: 0 };

const serviceQuery = {
  queryKey: ["service"],
  meta: { keep: true },
  async queryFn() {
    const { now, ...facts } = await service.facts();
    return { ...facts, clockOffset: new Date(now) - Date.now() };
  }
};

/** Called once, by the shell, so that opening a screen asks nothing. */
export const useFreshService = () =>
  void useQuery({ ...serviceQuery, refetchInterval: 10 * MINUTE, notifyOnChangeProps: [] });

/** `{timeZone, utcOffsetMinutes, clockOffset}`, and `supportPhone` and `publicUrl` once known. */
export const useService = () => useQuery({ ...serviceQuery, refetchOnMount: false }).data ?? untilKnown;

/** The formats of common/time.js in the rider's language, and `now()` by the backend's clock. */
export function useServiceTime() {
  const { utcOffsetMinutes, clockOffset } = useService();
  const { language } = useTranslation().i18n;
  return useMemo(
    () => ({
      ...createServiceTime({ utcOffsetMinutes, language }),
      now: () => new Date(Date.now() + clockOffset)
    }),
    [utcOffsetMinutes, clockOffset, language]
  );
}

/** The backend's time, rendered anew at each tick. */
export function useNow(everyMs = SECOND) {
  const [, tick] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return useServiceTime().now();
}
