import { createServiceTime } from "@payana/common/time.js";
import { createContext, use, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useDeviceNow } from "./useDeviceNow.js";

/** The answer of `GET /service`, and `aheadMs`: how far its clock is ahead of this device's. */
export const ServiceContext = createContext(null);

export const withClockGap = (facts) => ({ ...facts, aheadMs: Date.parse(facts.now) - Date.now() });

export const useService = () => use(ServiceContext);

/** Formats and reads times on the service's wall clock, in the visitor's language. */
export function useServiceTime() {
  const { utcOffsetMinutes } = useService();
  const { language } = useTranslation().i18n;
  return useMemo(() => createServiceTime({ utcOffsetMinutes, language }), [utcOffsetMinutes, language]);
}

/** The service's present moment, whatever the device's clock says, renewed every `everyMs`. */
export const useNow = (everyMs) => new Date(useDeviceNow(everyMs) + useService().aheadMs);
