import { secondsBetween } from "@payana/common/durations.js";
import { codeInput } from "@payana/common/inputs.js";
import { formatPhone } from "@payana/common/phones.js";
import { useEffect } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform } from "react-native";
import * as z from "zod";
import { Button, CodeField, Screen, Text } from "@/components";
import { useAction } from "@/hooks/use-action";
import { useCheckedForm } from "@/hooks/use-checked-form";
import { useNow } from "@/hooks/use-service";

const schema = z.object({ code: codeInput });

const readable = ({ phone, email }) => email ?? formatPhone(phone).replaceAll(" ", "\u00a0");

function useHardwareBack(onBack) {
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}

function Resend({ sent, sending }) {
  const { t } = useTranslation("signIn");
  useNow();
  const seconds = secondsBetween(Date.now(), sent.resendAt);

  return seconds > 0 ? (
    <Text tone="muted" centred tabular>
      {t("code.resendIn", { seconds })}
    </Text>
  ) : (
    <Button
      variant="text"
      label={t("code.resend")}
      busy={sending.isPending}
      onPress={() => sending.start(sent.address)}
    />
  );
}

export function CodeStep({ request: { sent, sending, startOver }, verify, onVerified }) {
  const { t } = useTranslation("signIn");
  const form = useCheckedForm(schema, { code: "" });
  const { field, fieldState } = useController({ control: form.control, name: "code" });
  const checking = useAction({
    run: ({ code }) => verify(sent.address, code),
    form,
    onSuccess: onVerified,
    onError: ({ code }) => code === "wrongCode" && form.reset()
  });
  const submit = form.handleSubmit(checking.start);
  useHardwareBack(startOver);

  function type(code) {
    field.onChange(code);
    if (codeInput.safeParse(code).success) submit();
    else form.clearErrors();
  }

  return (
    <Screen
      back={startOver}
      title={t("code.title")}
      footer={<Button label={t("common:continue")} busy={checking.isPending} onPress={submit} />}
    >
      <Text tone="soft">{t("code.sentTo", { address: readable(sent.address) })}</Text>
      <CodeField
        autoFocus
        label={t("code.label")}
        value={field.value}
        onChange={type}
        error={fieldState.error?.message}
      />
      <Resend sent={sent} sending={sending} />
    </Screen>
  );
}
