import { formatMoney } from "@payana/common/money.js";
import { pages } from "@payana/common/pages.js";
import { bookingTypes, rentalPackages, seatsByClass } from "@payana/common/rides.js";
import { useQuery } from "@tanstack/react-query";
import { Building2, Clock, KeyRound, Mountain } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Link } from "wouter";
import { Columns, Page } from "../../components/layout/Page.jsx";
import { Button } from "../../components/ui/Button.jsx";
import { TopicCard } from "../../components/ui/Card.jsx";
import { FigureTable } from "../../components/ui/FigureTable.jsx";
import { QueryState } from "../../components/ui/QueryState.jsx";
import { rides } from "../../services/rider.js";
import { chooseKind } from "../booking/useDraft.js";

const icons = { city: Building2, rental: Clock, outstation: Mountain, driverHire: KeyRound };

function MeteredRates({ rules }) {
  const { t } = useTranslation("fares");
  const charged = ["baseFare", "perKm", "perMin", "minFare"].filter((rate) =>
    rules.some((rule) => rule[rate])
  );
  return (
    <FigureTable
      columns={charged.map((rate) => t(`${rate}`))}
      rows={rules.map(({ vehicleClass, ...rule }) => ({
        name: t(vehicleClass ? `ride:vehicleClass.${vehicleClass}` : "ownCar"),
        note: vehicleClass && t("seats", { seats: seatsByClass[vehicleClass] }),
        figures: charged.map((rate) => formatMoney(rule[rate]))
      }))}
    />
  );
}

function PackageRates({ rules, packages }) {
  const { t } = useTranslation("fares");
  const priceOf = (vehicleClass, name) =>
    packages.find((offer) => offer.vehicleClass === vehicleClass && offer.rentalPackage === name).price;
  return (
    <FigureTable
      columns={Object.values(rentalPackages).map((size) => t("packageHeading", size))}
      rows={rules.map(({ vehicleClass, perKm }) => ({
        name: t(`ride:vehicleClass.${vehicleClass}`),
        note: t("extraKm", { rate: formatMoney(perKm) }),
        figures: Object.keys(rentalPackages).map((name) => formatMoney(priceOf(vehicleClass, name)))
      }))}
    />
  );
}

function KindFares({ kind, priceList: { rules, packages } }) {
  const { t } = useTranslation("fares");
  const Rates = kind === "rental" ? PackageRates : MeteredRates;
  return (
    <TopicCard
      icon={icons[kind]}
      title={t(bookingTypes.includes(kind) ? `ride:bookingType.${kind}` : `ride:kind.${kind}`)}
      action={
        <Button as={Link} variant="secondary" compact href={pages.book} onClick={() => chooseKind(kind)}>
          {t(`${kind}.book`)}
        </Button>
      }
    >
      <p className="soft">{t(`${kind}.text`)}</p>
      <Rates rules={rules.filter(({ bookingType }) => bookingType === kind)} packages={packages} />
    </TopicCard>
  );
}

export function FaresPage() {
  const { t } = useTranslation("fares");
  const query = useQuery({ queryKey: ["fares"], queryFn: rides.fareRules, meta: { public: true } });
  return (
    <Page title={t("site:nav.fares")} intro={t("site:howFaresWork")}>
      <QueryState query={query}>
        {(priceList) => (
          <Columns>
            {Object.keys(icons).map((kind) => (
              <KindFares key={kind} kind={kind} priceList={priceList} />
            ))}
          </Columns>
        )}
      </QueryState>
    </Page>
  );
}
