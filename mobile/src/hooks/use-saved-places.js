import { savedPlacesApi } from "@payana/common/api/savedPlaces.js";
import { useQuery } from "@tanstack/react-query";
import Briefcase from "lucide-react-native/icons/briefcase";
import House from "lucide-react-native/icons/house";
import Star from "lucide-react-native/icons/star";
import { http } from "@/services/http";

export const savedPlaces = savedPlacesApi(http);

export const savedPlaceIcons = { home: House, work: Briefcase, other: Star };

export const savedPlaceName = (t, { kind, name }) => name ?? t(`profile:places.kinds.${kind}`);

/** A query of `{saved: [{id, kind, name, place}], recent: [place]}`, kept on the device. */
export const useSavedPlaces = () =>
  useQuery({ queryKey: ["savedPlaces"], queryFn: savedPlaces.list, meta: { keep: true } });
