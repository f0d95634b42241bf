import { MINUTE } from "@payana/common/durations.js";
import { formatMoney } from "@payana/common/money.js";
import { CLOSE_PERCENT } from "@payana/common/staff.js";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/ui/Card.jsx";
import { QueryState } from "../../../components/ui/QueryState.jsx";
import { staff } from "../api.js";
import styles from "./TodayPage.module.css";

const bandTones = { below: "info", close: "success", above: "warning" };

function Figures({ group, values }) {
  const { t } = useTranslation("deskService");
  return (
    <section className="stack tight">
      <h2>{t(`today.${group}.title`)}</h2>
      <dl className={styles.figures}>
        {Object.entries(values).map(([name, value]) => (
          <Card as="div" key={name} className={styles.figure}>
            <dt className="muted small">{t(`today.${group}.${name}`)}</dt>
            <dd className={styles.value}>{value.toLocaleString("en-IN")}</dd>
          </Card>
        ))}
      </dl>
    </section>
  );
}

function Estimates({ estimates }) {
  const { t } = useTranslation("deskService");
  const { below, close, above, medianGapPercent } = estimates;
  if (medianGapPercent === null) return <p className="soft">{t("today.estimates.none")}</p>;

  const bands = Object.entries(bandTones);
  return (
    <>
      <p className="soft">
        <strong className={styles.value}>{Math.floor((100 * close) / (below + close + above))}%</strong>{" "}
        {t("today.estimates.text", { percent: CLOSE_PERCENT, median: Number(medianGapPercent.toFixed(1)) })}
      </p>
      <div className={styles.bar}>
        {bands.map(
          ([band, tone]) =>
            estimates[band] > 0 && <span key={band} data-tone={tone} style={{ flexGrow: estimates[band] }} />
        )}
      </div>
      <ul className="row wrap spread">
        {bands.map(([band, tone]) => (
          <li key={band} className={styles.band} data-tone={tone}>
            {t(`today.estimates.${band}`, { percent: CLOSE_PERCENT })} <strong>{estimates[band]}</strong>
          </li>
        ))}
      </ul>
    </>
  );
}

export function TodayPage() {
  const { t } = useTranslation("deskService");
  const query = useQuery({ queryKey: ["figures"], queryFn: () => staff.figures(), refetchInterval: MINUTE });
  return (
    <QueryState query={query}>
      {({ rides, estimates, travel }) => (
        <>
          <Figures group="rides" values={{ ...rides, fares: formatMoney(rides.fares) }} />
          <Card>
            <h2>{t("today.estimates.title")}</h2>
            <Estimates estimates={estimates} />
          </Card>
          <Figures group="travel" values={{ ...travel, sales: formatMoney(travel.sales) }} />
        </>
      )}
    </QueryState>
  );
}
