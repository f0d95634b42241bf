import { daysBetween } from "@payana/common/travel.js";
import { useTranslation } from "react-i18next";
import { useServiceTime } from "@/hooks/use-service";
import { describeStay } from "@/screens/travel/itinerary-card";
import { dotted } from "@/screens/travel/lines";
import { useResults } from "@/screens/travel/travel-queries";
import { useSearch } from "@/screens/travel/travel-store";

/** The present hotel search with its results, which the list, the comparison and each hotel share. */
export function useHotels() {
  const { t } = useTranslation("hotels");
  const time = useServiceTime();
  const search = useSearch("hotel");
  const query = useResults(search);
  const nights = daysBetween(search.checkIn, search.checkOut);
  const stay = dotted(time.day(time.fromWallClock(search.checkIn)), describeStay(t, { ...search, nights }));
  return { search, query, hotels: query.data?.results ?? [], nights, stay };
}
