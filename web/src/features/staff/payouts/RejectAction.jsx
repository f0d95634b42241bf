import { rejectionInput } from "@payana/common/referrals.js";
import { useTranslation } from "react-i18next";
import { Field } from "../../../components/ui/Field.jsx";
import { FormAction } from "../components/Actions.jsx";

export function RejectAction({ onReject, ...action }) {
  const { t } = useTranslation("deskMoney");
  return (
    <FormAction
      tone="danger"
      schema={rejectionInput}
      defaultValues={{ reason: "" }}
      onExecute={({ reason }) => onReject(reason)}
      {...action}
    >
      {(form) => <Field label={t("reason")} {...form.field("reason")} />}
    </FormAction>
  );
}
