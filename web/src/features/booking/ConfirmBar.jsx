import { describeFare } from "@payana/common/fareLines.js";
import { formatMoney } from "@payana/common/money.js";
import { fitsParty } from "@payana/common/rides.js";
import { ShieldCheck } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PinnedAction } from "../../components/layout/MapLayout.jsx";
import { FareTable } from "../../components/ride/FareTable.jsx";
import { Button } from "../../components/ui/Button.jsx";
import { Dialog } from "../../components/ui/Dialog.jsx";
import { Notice } from "../../components/ui/Notice.jsx";
import { useOnline } from "../../hooks/useOnline.js";
import { useBookRide } from "./useBookRide.js";
import { useDraft } from "./useDraft.js";

function FarePromise({ fare }) {
  const { t } = useTranslation("site");
  const [explaining, setExplaining] = useState(false);
  return (
    <div className="row tight small">
      <ShieldCheck size={16} className="toned" data-tone="success" />
      <span className="soft grow">{t("ride:promise")}</span>
      <Button variant="quiet" flush onClick={() => setExplaining(true)}>
        {t("booking.fareDetails")}
      </Button>
      {explaining && (
        <Dialog title={t("booking.fareDetails")} onClose={() => setExplaining(false)}>
          <FareTable lines={describeFare(t, fare)} />
          <small className="soft">{t("howFaresWork")}</small>
        </Dialog>
      )}
    </div>
  );
}

export function ConfirmBar({ plan, fares: { chosen, outdated } }) {
  const { t } = useTranslation("site");
  const partySize = useDraft((draft) => draft.partySize);
  const online = useOnline();
  const { book, busy, error } = useBookRide(plan, chosen);

  const { vehicleClass, seats, total } = chosen;
  const crowded = Boolean(vehicleClass) && !fitsParty(vehicleClass, partySize);
  const obstacle = crowded
    ? t("ride:errors.tooFewSeats", { vehicleClass, seats, partySize })
    : error?.message;
  const vehicle = vehicleClass && t(`ride:vehicleClass.${vehicleClass}`);
  const confirmation = vehicleClass ? "booking.confirmTaxi" : "booking.confirmHire";

  return (
    <PinnedAction>
      {obstacle ? <Notice tone="danger">{obstacle}</Notice> : <FarePromise fare={chosen} />}
      <Button disabled={crowded || !online} busy={busy || outdated} onClick={book}>
        {t(confirmation, { vehicle, fare: formatMoney(total) })}
      </Button>
    </PinnedAction>
  );
}
