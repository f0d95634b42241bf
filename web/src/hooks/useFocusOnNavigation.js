import { useEffect, useRef } from "react";

/** Returns a ref. When `path` changes, its element takes the focus and the window scrolls to the top. */
export function useFocusOnNavigation(path) {
  const contentRef = useRef(null);
  const previousPath = useRef(path);
  useEffect(() => {
    if (previousPath.current === path) return;
    previousPath.current = path;
    contentRef.current.focus({ preventScroll: true });
    scrollTo(0, 0);
  }, [path]);
  return contentRef;
}
