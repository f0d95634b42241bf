import { ticketTextForm } from "@payana/common/support.js";
import { router, useLocalSearchParams } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { Button, DiscardGuard, EmptyState, FormInput, goBack, Screen, Text } from "@/components";
import { useAction } from "@/hooks/use-action";
import { useCheckedForm } from "@/hooks/use-checked-form";
import { support } from "./support-queries";

const aboutARide = ["lostItem", "fareQuestion"];

/** Feedback or, given a past ride's `bookingId` and a `topic`, a lost item or a question about its fare. */
export function NewTicketScreen() {
  const { t } = useTranslation("support");
  const { topic, bookingId } = useLocalSearchParams();
  const type = aboutARide.includes(topic) ? topic : "feedback";
  const form = useCheckedForm(ticketTextForm, { text: "" });
  const send = useAction({
    run: ({ text }, key) => support.open({ type, bookingId, text }, key),
    form,
    refresh: ["support"]
  });

  if (send.isSuccess) {
    const view = () => router.replace(`/tickets/${send.data.id}`);
    return (
      <Screen back title={t(`type.${type}`)} footer={<Button label={t("common:done")} onPress={goBack} />}>
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t("sent.title")}
          text={t("sent.text")}
          action={{ variant: "secondary", label: t("sent.view"), onPress: view }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      back
      title={t(`type.${type}`)}
      footer={<Button label={t("chat.send")} busy={send.isPending} onPress={form.handleSubmit(send.start)} />}
    >
      <Text tone="soft">{t(`form.${type}.intro`)}</Text>
      <FormInput form={form} name="text" label={t(`form.${type}.label`)} multiline />
      <DiscardGuard when={form.formState.isDirty} />
    </Screen>
  );
}
