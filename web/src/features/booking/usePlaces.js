import { useMutation, useQuery } from "@tanstack/react-query";
import { showToast } from "../../components/ui/Toast.jsx";
import { places } from "../../services/rider.js";

export const useServiceArea = () =>
  useQuery({ queryKey: ["area"], queryFn: places.area, staleTime: Infinity, meta: { public: true } }).data;

/** `mutate` takes a point, or the promise of one, and `onPlace` gets it with its street's name. */
export const useNamedPoint = (onPlace) =>
  useMutation({
    mutationFn: async (point) => places.reverse(await point),
    onSuccess: (place) => onPlace(place),
    onError: ({ message }) => showToast(message, "warning")
  });
