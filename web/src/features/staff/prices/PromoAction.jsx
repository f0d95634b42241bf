import { asTyped, promoInput } from "@payana/common/priceInputs.js";
import { useTranslation } from "react-i18next";
import { Field } from "../../../components/ui/Field.jsx";
import { useServiceTime } from "../../../hooks/useService.js";
import { FormAction } from "../components/Actions.jsx";
import { FieldGrid } from "../components/Details.jsx";
import { RupeeField } from "../components/RupeeField.jsx";
import { formatDateTimeInput, formatRupeeInput, createDateTimeSchema } from "../formValues.js";

const promoDefaults = { code: "", riderLimit: 1 };

/** Edits `promo`, or creates one when it is omitted. */
export function PromoAction({ promo = promoDefaults, ...action }) {
  const { t } = useTranslation("deskMoney");
  const clock = useServiceTime();
  const defaultValues = {
    code: promo.code,
    flat: formatRupeeInput(promo.flat),
    percent: String(promo.percent ?? ""),
    cap: formatRupeeInput(promo.cap),
    minFare: formatRupeeInput(promo.minFare),
    riderLimit: String(promo.riderLimit ?? ""),
    totalLimit: String(promo.totalLimit ?? ""),
    startsAt: formatDateTimeInput(clock, promo.startsAt),
    endsAt: formatDateTimeInput(clock, promo.endsAt)
  };

  function renderFields(form) {
    const getFieldProps = (name) => ({
      label: t(`promo.field.${name}`),
      autoComplete: "off",
      ...form.field(name)
    });
    return (
      <>
        {!promo.id && <Field autoCapitalize="characters" {...getFieldProps("code")} />}
        <FieldGrid>
          <RupeeField {...getFieldProps("flat")} />
          <Field inputMode="numeric" {...getFieldProps("percent")} />
          <RupeeField {...getFieldProps("minFare")} />
          <RupeeField {...getFieldProps("cap")} />
          <Field inputMode="numeric" {...getFieldProps("riderLimit")} />
          <Field inputMode="numeric" {...getFieldProps("totalLimit")} />
        </FieldGrid>
        <Field type="datetime-local" {...getFieldProps("startsAt")} />
        <Field type="datetime-local" {...getFieldProps("endsAt")} />
      </>
    );
  }

  return (
    <FormAction
      values={{ code: promo.code }}
      schema={promoInput(asTyped, createDateTimeSchema(clock))}
      defaultValues={defaultValues}
      {...action}
    >
      {renderFields}
    </FormAction>
  );
}
