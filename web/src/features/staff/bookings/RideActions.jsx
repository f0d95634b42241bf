import { optionalInput } from "@payana/common/inputs.js";
import { formatMoney } from "@payana/common/money.js";
import { asTyped, loweredFareInput } from "@payana/common/priceInputs.js";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { Field } from "../../../components/ui/Field.jsx";
import { useServiceTime } from "../../../hooks/useService.js";
import { rides } from "../api.js";
import { ConfirmedAction, FormAction } from "../components/Actions.jsx";
import { ButtonRow } from "../components/Details.jsx";
import { RupeeField } from "../components/RupeeField.jsx";
import { createDateTimeSchema } from "../formValues.js";

export function RideActions({ ride: { id, actions, driver, billedUntil, finalFare, paidAt } }) {
  const { t } = useTranslation("deskRides");
  const clock = useServiceTime();
  return (
    <ButtonRow>
      {actions.includes("complete") && (
        <FormAction
          i18nKey="deskRides:end"
          values={{ time: clock.dateTime(billedUntil) }}
          schema={z.object({ endedAt: optionalInput(createDateTimeSchema(clock)) })}
          defaultValues={{ endedAt: "" }}
          onExecute={({ endedAt }) => rides.end(id, endedAt)}
        >
          {(form) => <Field type="datetime-local" label={t("end.field")} {...form.field("endedAt")} />}
        </FormAction>
      )}
      {actions.includes("lowerFare") && (
        <FormAction
          i18nKey="deskRides:lower"
          values={{ fare: formatMoney(finalFare) }}
          schema={loweredFareInput(asTyped)}
          defaultValues={{ total: "" }}
          onExecute={({ total }) => rides.lowerFare(id, total)}
        >
          {(form) => (
            <RupeeField label={t("lower.field")} hint={paidAt && t("lower.paid")} {...form.field("total")} />
          )}
        </FormAction>
      )}
      {actions.includes("release") && (
        <ConfirmedAction
          i18nKey="deskRides:replace"
          values={{ name: driver.name }}
          onExecute={() => rides.replaceDriver(id, driver.id)}
        />
      )}
      {actions.includes("cancel") && (
        <ConfirmedAction tone="danger" i18nKey="deskRides:cancel" onExecute={() => rides.cancel(id)} />
      )}
    </ButtonRow>
  );
}
