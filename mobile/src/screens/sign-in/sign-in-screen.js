import { languageNames, languages } from "@payana/common/text/settings.js";
import Languages from "lucide-react-native/icons/languages";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { BrandMark, Button, Chip, Row, Screen, Segmented, Text } from "@/components";
import { space } from "@/design/tokens";
import { accounts } from "@/services/http";
import { beginSession, setLanguage } from "@/state/session";
import { AddressInput } from "./address-input";
import { CodeStep } from "./code-step";
import { NightMap } from "./night-map";
import { useCodeRequest } from "./use-code-request";

const ROOM_FOR_DRAWING = 660;

export function SignInScreen() {
  const { t, i18n } = useTranslation("signIn");
  const { height } = useWindowDimensions();
  const [kind, setKind] = useState("phone");
  const request = useCodeRequest({ kind, sendCode: accounts.sendCode });
  const nextLanguage = languages[(languages.indexOf(i18n.language) + 1) % languages.length];

  if (request.sent)
    return <CodeStep request={request} verify={accounts.verifyCode} onVerified={beginSession} />;

  return (
    <Screen
      footer={
        <Button label={t("common:continue")} busy={request.sending.isPending} onPress={request.submit} />
      }
    >
      <Row spread>
        <Row gap={space.xs}>
          <BrandMark size={36} />
          <Text variant="heading">{t("common:appName")}</Text>
        </Row>
        <Chip
          icon={Languages}
          label={languageNames[nextLanguage]}
          onPress={() => setLanguage(nextLanguage)}
        />
      </Row>
      {height >= ROOM_FOR_DRAWING && <NightMap />}
      <View>
        <Text role="heading" variant="display">
          {t("headline")}
        </Text>
        <Text tone="muted">{t("pitch")}</Text>
      </View>
      <Segmented
        label={t("method")}
        options={["phone", "email"].map((value) => ({ value, label: t(`${value}.option`) }))}
        value={kind}
        onChange={setKind}
      />
      <AddressInput request={request} />
    </Screen>
  );
}
