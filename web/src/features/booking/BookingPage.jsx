import { useTranslation } from "react-i18next";
import { MapLayout } from "../../components/layout/MapLayout.jsx";
import { PageTitle } from "../../components/layout/Page.jsx";
import { LazyMap } from "../../components/map/LazyMap.jsx";
import { BookingForm } from "./BookingForm.jsx";
import { changeDraft } from "./useDraft.js";
import { useFares } from "./useFares.js";
import { useNamedPoint, useServiceArea } from "./usePlaces.js";
import { usePlan } from "./usePlan.js";

function PlanMap({ plan, polyline }) {
  const area = useServiceArea();
  const emptyField = ["pickup", "destination"].find((field) => plan[field] === null);
  const pin = useNamedPoint((place) => emptyField && changeDraft({ [emptyField]: place }));
  if (!area) return null;
  return (
    <LazyMap
      centre={area.centre}
      polyline={polyline}
      pickup={plan.pickup}
      stops={plan.stops}
      destination={plan.destination}
      onPick={emptyField && pin.mutate}
    />
  );
}

export function BookingPage() {
  const { t } = useTranslation("site");
  const planning = usePlan();
  const fares = useFares(planning.problem ? null : planning.plan);

  return (
    <MapLayout map={<PlanMap plan={planning.plan} polyline={fares.estimate?.polyline} />}>
      <PageTitle>{t("booking.title")}</PageTitle>
      <h1>{t("booking.title")}</h1>
      <BookingForm {...planning} fares={fares} />
    </MapLayout>
  );
}
