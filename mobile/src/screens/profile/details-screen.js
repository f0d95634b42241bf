import { nameInput } from "@payana/common/inputs.js";
import { formatPhone } from "@payana/common/phones.js";
import Mail from "lucide-react-native/icons/mail";
import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { Button, Card, DiscardGuard, FormInput, ListRow, Screen, Text } from "@/components";
import { useAction } from "@/hooks/use-action";
import { useCheckedForm } from "@/hooks/use-checked-form";
import { accounts } from "@/services/http";
import { showNotice } from "@/services/toasts";
import { setUser, useUser } from "@/state/session";
import { confirmAddress, PendingEmailBanner } from "./pending-email-banner";

const schema = z.object({ name: nameInput });

export function DetailsScreen() {
  const { t } = useTranslation("profile");
  const user = useUser();
  const form = useCheckedForm(schema, { name: user.name });
  const { isDirty } = form.formState;
  const save = useAction({
    run: accounts.updateProfile,
    form,
    onSuccess(saved) {
      setUser(saved);
      form.reset({ name: saved.name });
      showNotice(t("details.saved"));
    }
  });
  const submit = form.handleSubmit(save.start);
  const address = (kind, value) => ({
    title: t(`details.${kind}`),
    subtitle: value ?? t("details.missing"),
    onPress: () => confirmAddress({ kind })
  });

  return (
    <Screen
      back
      title={t("details.title")}
      footer={<Button label={t("common:save")} disabled={!isDirty} busy={save.isPending} onPress={submit} />}
    >
      <FormInput
        form={form}
        name="name"
        kind="name"
        label={t("details.name")}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Card>
        <ListRow icon={Phone} {...address("phone", user.phone && formatPhone(user.phone))} />
        <ListRow icon={Mail} {...address("email", user.email)} />
      </Card>
      <PendingEmailBanner />
      <Text variant="small" tone="muted">
        {t("details.byCode")}
      </Text>
      <DiscardGuard when={isDirty} />
    </Screen>
  );
}
