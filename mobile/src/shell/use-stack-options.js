import { useReducedMotion } from "@/hooks/use-reduced-motion";

export function useStackOptions() {
  return { headerShown: false, animation: useReducedMotion() ? "none" : "default" };
}
