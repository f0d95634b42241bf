import { useEffect, useState } from "react";

const TYPING_PAUSE_MS = 200;

/** What was typed, once the typing pauses. */
export function useDebounced(typed) {
  const [settled, settle] = useState(typed);
  useEffect(() => {
    const pause = setTimeout(settle, TYPING_PAUSE_MS, typed);
    return () => clearTimeout(pause);
  }, [typed]);
  return settled;
}
