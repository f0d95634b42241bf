import { useEffect, useRef, useState } from "react";
import { useReducedMotion } from "./use-reduced-motion";

const GLIDE_MS = 1500;
const FRAME_MS = 40;

/** A position and heading that move to each new fix over a moment, turning the shorter way. */
export function useGlide({ lat, lng, heading }) {
  const still = useReducedMotion();
  const [shown, setShown] = useState({ lat, lng, heading: heading ?? 0 });
  const reached = useRef(shown);

  useEffect(() => {
    const from = reached.current;
    const turn = (((heading ?? from.heading) - from.heading + 540) % 360) - 180;
    if (from.lat === lat && from.lng === lng && !turn) return;
    const began = Date.now();
    const timer = setInterval(() => {
      const share = still ? 1 : Math.min(1, (Date.now() - began) / GLIDE_MS);
      reached.current = {
        lat: from.lat + (lat - from.lat) * share,
        lng: from.lng + (lng - from.lng) * share,
        heading: (from.heading + turn * share + 360) % 360
      };
      setShown(reached.current);
      if (share === 1) clearInterval(timer);
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [lat, lng, heading, still]);

  return shown;
}
