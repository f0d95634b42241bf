import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button, goBack, Screen, Text } from "@/components";
import { accounts } from "@/services/http";
import { queryClient } from "@/services/query-client";
import { showNotice } from "@/services/toasts";
import { setUser } from "@/state/session";
import { AddressInput } from "./address-input";
import { CodeStep } from "./code-step";
import { useCodeRequest } from "./use-code-request";

/** Takes `kind` (phone or email), a `value` to begin with, and `reason=ride`. Goes back when done. */
export function ConfirmAddressScreen() {
  const { t } = useTranslation("signIn");
  const params = useLocalSearchParams();
  const kind = params.kind === "email" ? "email" : "phone";
  const request = useCodeRequest({ kind, value: params.value, sendCode: accounts.sendAddressCode });

  function finish(user) {
    setUser(user);
    // Proving a phone can join the rider to their earlier account, with all that it holds.
    queryClient.invalidateQueries();
    showNotice(t(`${kind}.confirmed`));
    goBack();
  }

  if (request.sent)
    return <CodeStep request={request} verify={accounts.confirmAddress} onVerified={finish} />;

  return (
    <Screen
      back
      title={t(`${kind}.confirm`)}
      footer={<Button label={t("code.send")} busy={request.sending.isPending} onPress={request.submit} />}
    >
      <Text tone="soft">{t(params.reason === "ride" ? "phone.forRide" : `${kind}.why`)}</Text>
      <AddressInput autoFocus request={request} />
    </Screen>
  );
}
