import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { choosePlace } from "@/screens/places/choose-place";
import { useCity } from "@/screens/places/place-queries";
import { useHere } from "@/screens/places/use-here";
import { changeDraft, useDraft } from "./draft";
import { useEstimate } from "./use-estimate";

/** What both booking forms share. `ask(field)` opens place search or the dialog for a field of the `plan`. */
export function useBookingForm(kind) {
  const { t } = useTranslation("booking");
  const plan = { ...useDraft(), kind };
  const here = useHere();
  const city = useCity();
  const { query, problem, map } = useEstimate(plan);
  const [asking, setAsking] = useState(plan.pickTime ? "scheduledAt" : null);

  // Copied once, so that the pickup and its fare do not follow a rider who is walking.
  useEffect(() => {
    if (!plan.pickup && here.place) changeDraft({ pickup: here.place });
  }, [plan.pickup, here.place]);

  async function askPlace(field) {
    const place = await choosePlace({ title: t(`ask.${field}`), near: plan.pickup, current: plan[field] });
    if (place) changeDraft({ [field]: place });
  }

  const hasWay = map.pickup && (map.destination ?? map.stops[0]);
  return {
    plan,
    estimate: query,
    problem,
    map: hasWay ? map : { ...map, fit: null, centre: map.pickup ?? map.destination ?? city?.centre },
    locating: here.locating,
    asking,
    ask: (field) => (["pickup", "destination"].includes(field) ? askPlace(field) : setAsking(field)),
    stopAsking: () => setAsking(null)
  };
}
