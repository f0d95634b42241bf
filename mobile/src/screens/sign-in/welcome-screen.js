import { profileStepInput } from "@payana/common/inputs.js";
import { useTranslation } from "react-i18next";
import { Button, FormInput, Screen } from "@/components";
import { useAction } from "@/hooks/use-action";
import { useCheckedForm } from "@/hooks/use-checked-form";
import { accounts } from "@/services/http";
import { endSession, setUser, useSession, useUser } from "@/state/session";

export function WelcomeScreen() {
  const { t } = useTranslation("signIn");
  const user = useUser();
  const invitedByCode = useSession((session) => session.invitedByCode);
  const form = useCheckedForm(profileStepInput, {
    name: "",
    email: user.email ?? "",
    referredByCode: invitedByCode ?? ""
  });
  const save = useAction({ run: accounts.updateProfile, form, onSuccess: setUser });
  const leave = useAction({ run: () => accounts.signOut(), onSuccess: endSession });
  const submit = form.handleSubmit(save.start);
  const leadsTo = (name) => ({ enterKeyHint: "next", onSubmitEditing: () => form.setFocus(name) });

  return (
    <Screen
      title={t("welcome.title")}
      subtitle={t("welcome.subtitle")}
      footer={<Button label={t("common:continue")} busy={save.isPending} onPress={submit} />}
    >
      <FormInput
        form={form}
        name="name"
        kind="name"
        label={t("welcome.name")}
        hint={t("welcome.nameHint")}
        autoFocus
        {...leadsTo("email")}
      />
      <FormInput
        form={form}
        name="email"
        kind="email"
        label={t("email.label")}
        hint={t("email.why")}
        {...leadsTo("referredByCode")}
      />
      <FormInput
        form={form}
        name="referredByCode"
        kind="code"
        label={t("welcome.referral")}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Button
        variant="text"
        tone="muted"
        label={t("welcome.leave")}
        busy={leave.isPending}
        onPress={leave.start}
      />
    </Screen>
  );
}
