import { placesApi } from "@payana/common/api/places.js";
import { HOUR, MINUTE } from "@payana/common/durations.js";
import { formatPoint } from "@payana/common/geo.js";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { savedPlaceIcons, savedPlaceName, useSavedPlaces } from "@/hooks/use-saved-places";
import { http } from "@/services/http";
import { recentIcon } from "./place-icons";

const places = placesApi(http);
const briefly = { staleTime: 5 * MINUTE, gcTime: 5 * MINUTE };

/** The service's city, once known: `{name, centre, bounds}`. */
export const useCity = () =>
  useQuery({ queryKey: ["map"], queryFn: () => places.area(), staleTime: HOUR, meta: { keep: true } }).data;

export const usePlaceSearch = (words, near) =>
  useQuery({
    queryKey: ["map", "search", words, near && formatPoint(near)],
    queryFn: () => places.search(words, near),
    enabled: Boolean(words),
    placeholderData: words ? keepPreviousData : undefined,
    ...briefly
  });

export function usePlaceAt(point) {
  const { language } = useTranslation().i18n;
  return useQuery({
    queryKey: ["map", "name", point && formatPoint(point), language],
    queryFn: () => places.reverse(point),
    enabled: Boolean(point),
    ...briefly
  });
}

/** The rider's `saved` and `recent` places, each as `{key, icon, name, detail, place}`. */
export function useUsualPlaces() {
  const { t } = useTranslation();
  const { saved = [], recent = [] } = useSavedPlaces().data ?? {};

  return {
    saved: saved.map((entry) => ({
      key: entry.id,
      icon: savedPlaceIcons[entry.kind],
      name: savedPlaceName(t, entry),
      detail: entry.place.label,
      place: entry.place
    })),
    recent: recent.map((place) => ({
      key: `${place.label} ${formatPoint(place)}`,
      icon: recentIcon,
      name: place.label,
      detail: place.locality,
      place
    }))
  };
}
