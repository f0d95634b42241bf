import { useEffect, useState } from "react";

/** The device's clock, renewed every `everyMs`. It may be set wrong, so it only measures time passing. */
export function useDeviceNow(everyMs) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
