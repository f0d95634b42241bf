import { formatDistance } from "@payana/common/units.js";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DriverCard } from "../../../components/ride/DriverCard.jsx";
import { Button } from "../../../components/ui/Button.jsx";
import { Card } from "../../../components/ui/Card.jsx";
import { QueryState } from "../../../components/ui/QueryState.jsx";
import { rides } from "../api.js";
import { InstantAction } from "../components/Actions.jsx";
import { ButtonRow, RelativeTime, DrawerSection } from "../components/Details.jsx";
import { CallButton } from "../components/People.jsx";

const INITIAL_CANDIDATE_COUNT = 3;

function Candidate({ ride, driver }) {
  const { t } = useTranslation("deskRides");
  return (
    <Card as="li" className="stack tight">
      <DriverCard driver={driver} vehicle={ride.kind === "taxi" && driver.vehicle}>
        <small className="muted">
          {t("candidates.away", { distance: formatDistance(t, driver.metresToPickup) })} ·{" "}
          <RelativeTime timestamp={driver.seenAt} />
        </small>
      </DriverCard>
      <ButtonRow>
        <CallButton phone={driver.phone} />
        <InstantAction
          tone="info"
          i18nKey="deskRides:assign"
          values={{ name: driver.name }}
          onExecute={() => rides.assign(ride.id, driver.id)}
        />
      </ButtonRow>
    </Card>
  );
}

export function Candidates({ ride }) {
  const { t } = useTranslation("deskRides");
  const [visibleCount, setVisibleCount] = useState(INITIAL_CANDIDATE_COUNT);
  // Not polled: drivers move, and the list must not reorder under the pointer.
  const query = useQuery({ queryKey: ["candidates", ride.id], queryFn: () => rides.candidates(ride.id) });
  return (
    <DrawerSection title={t("candidates.title")}>
      <QueryState query={query}>
        {({ drivers }) => (
          <>
            <p className="soft">{t(drivers.length ? "candidates.text" : "candidates.none")}</p>
            <ul className="stack tight">
              {drivers.slice(0, visibleCount).map((driver) => (
                <Candidate key={driver.id} ride={ride} driver={driver} />
              ))}
            </ul>
            {drivers.length > visibleCount && (
              <Button variant="quiet" onClick={() => setVisibleCount(Infinity)}>
                {t("ui:showMore")}
              </Button>
            )}
          </>
        )}
      </QueryState>
    </DrawerSection>
  );
}
