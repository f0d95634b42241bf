import { limits } from "@payana/common/limits.js";
import { bookingTypes, largestParty, rentalPackages, transmissions, tripWays } from "@payana/common/rides.js";
import { useTranslation } from "react-i18next";
import { Field, Select } from "../../components/ui/Field.jsx";
import { Segmented } from "../../components/ui/Segmented.jsx";
import styles from "./fields.module.css";
import { changeDraft, chooseKind, useDraft } from "./useDraft.js";

const countTo = (most, label = String) =>
  Array.from({ length: most }, (_, index) => ({ value: index + 1, label: label(index + 1) }));

/** City, rental, outstation or a hired driver, and the one further choice that each of the last three has. */
export function KindPicker({ plan }) {
  const { t } = useTranslation("site");
  const named = (field, values) => values.map((value) => ({ value, label: t(`ride:${field}.${value}`) }));
  const furtherOptions = {
    rentalPackage: Object.entries(rentalPackages).map(([value, size]) => ({
      value,
      label: t("ride:rentalPackage", size)
    })),
    tripWay: named("tripWay", tripWays),
    transmission: named("transmission", transmissions)
  };
  const further = Object.keys(furtherOptions).find((field) => plan[field]);

  return (
    <div className="stack tight">
      <Segmented
        label={t("booking.kind")}
        options={[...named("bookingType", bookingTypes), ...named("kind", ["driverHire"])]}
        value={plan.kind === "taxi" ? plan.bookingType : plan.kind}
        onChange={chooseKind}
      />
      {further && (
        <Segmented
          label={t(`booking.${further}`)}
          options={furtherOptions[further]}
          value={plan[further]}
          onChange={(value) => changeDraft({ [further]: value })}
        />
      )}
    </div>
  );
}

export function PartyField() {
  const { t } = useTranslation("site");
  return (
    <Select
      label={t("booking.riders")}
      options={countTo(largestParty)}
      value={useDraft((draft) => draft.partySize)}
      onChange={({ target }) => changeDraft({ partySize: Number(target.value) })}
    />
  );
}

export function HireFields({ errors }) {
  const { t } = useTranslation("site");
  const { hours, riderCar } = useDraft();
  return (
    <div className={styles.fields}>
      <Field
        label={t("booking.riderCar")}
        placeholder={t("booking.riderCarExample")}
        maxLength={limits.name}
        value={riderCar}
        onChange={({ target }) => changeDraft({ riderCar: target.value })}
      />
      <Select
        label={t("booking.hours")}
        options={countTo(limits.hireHours, (value) => t("common:hours", { value }))}
        value={hours}
        error={errors.hours}
        onChange={({ target }) => changeDraft({ hours: Number(target.value) })}
      />
    </div>
  );
}
