import { profileStepInput } from "@payana/common/inputs.js";
import { useTranslation } from "react-i18next";
import { Field } from "../../components/ui/Field.jsx";
import { Form } from "../../components/ui/Form.jsx";
import { useApiForm } from "../../hooks/useApiForm.js";
import { accounts } from "../../services/rider.js";
import { invitation } from "../referral/invitation.js";

export function ProfileStep({ user, onDone }) {
  const { t } = useTranslation("site");
  const form = useApiForm({
    schema: profileStepInput,
    defaultValues: { name: "", email: user.email ?? "", referredByCode: invitation.code() },
    async send(profile) {
      onDone(await accounts.updateProfile(profile));
      invitation.forget();
    }
  });

  return (
    <Form form={form} action={t("common:continue")}>
      <Field label={t("account.profile.name")} autoComplete="name" autoFocus {...form.field("name")} />
      <Field
        label={t("ui:signIn.email.label")}
        hint={t("account.profile.emailHint")}
        type="email"
        autoComplete="email"
        {...form.field("email")}
      />
      <Field
        label={t("account.profile.referral")}
        autoComplete="off"
        autoCapitalize="characters"
        {...form.field("referredByCode")}
      />
    </Form>
  );
}
