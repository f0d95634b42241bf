import { formatMoney } from "@payana/common/money.js";
import { fitsParty } from "@payana/common/rides.js";
import { formatDistance, formatDuration } from "@payana/common/units.js";
import { useTranslation } from "react-i18next";
import { bringIntoView } from "../../components/bringIntoView.js";
import { VehicleIcon } from "../../components/ride/VehicleIcon.jsx";
import { useServiceTime } from "../../hooks/useService.js";
import styles from "./FareChoices.module.css";
import { changeDraft, useDraft } from "./useDraft.js";

function FareChoice({ option: { vehicleClass, seats, total, discount }, chosen }) {
  const { t } = useTranslation("site");
  const partySize = useDraft((draft) => draft.partySize);
  const fits = !vehicleClass || fitsParty(vehicleClass, partySize);
  const note = vehicleClass ? `ride:vehicleNote.${vehicleClass}` : "booking.hireNote";

  return (
    <label className={styles.choice} data-tone={fits ? "info" : "warning"}>
      <input
        type="radio"
        name="vehicleClass"
        checked={chosen}
        onChange={() => changeDraft({ vehicleClass })}
      />
      <VehicleIcon vehicleClass={vehicleClass} />
      <span className={styles.name}>
        <strong>{t(vehicleClass ? `ride:vehicleClass.${vehicleClass}` : "ride:kind.driverHire")}</strong>
        <small className={fits ? "soft" : "toned"}>{t(fits ? note : "booking.tooSmall", { seats })}</small>
      </span>
      <span className={`${styles.price} figure`}>
        <strong>{formatMoney(total)}</strong>
        {discount > 0 && <small>{t("booking.off", { amount: formatMoney(discount) })}</small>}
      </span>
    </label>
  );
}

export function FareChoices({ plan, fares: { estimate, chosen, outdated } }) {
  const { t } = useTranslation("site");
  const clock = useServiceTime();
  return (
    <div ref={bringIntoView} className="stack tight">
      <div className="row wrap tight spread">
        <h2>{clock.dateTime(plan.scheduledAt)}</h2>
        {estimate.routeKm > 0 && (
          <span className="soft figure" role="status">
            {formatDistance(t, estimate.routeKm * 1000)} · {formatDuration(t, estimate.routeMin * 60)}
          </span>
        )}
      </div>
      <div className={styles.choices} role="radiogroup" aria-label={t("booking.fares")} aria-busy={outdated}>
        {estimate.options.map((option) => (
          <FareChoice key={option.vehicleClass} option={option} chosen={option === chosen} />
        ))}
      </div>
    </div>
  );
}
