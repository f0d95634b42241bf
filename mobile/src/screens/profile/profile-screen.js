import { formatPhone } from "@payana/common/phones.js";
import { languageNames } from "@payana/common/text/settings.js";
import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import LogOut from "lucide-react-native/icons/log-out";
import MapPin from "lucide-react-native/icons/map-pin";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash2 from "lucide-react-native/icons/trash-2";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Avatar, Button, Card, ListRow, Screen, Section, Segmented } from "@/components";
import { colors } from "@/design/tokens";
import { setLanguage, useUser } from "@/state/session";
import { PendingEmailBanner } from "./pending-email-banner";
import { SignOutSheet } from "./sign-out-sheet";
import { useDownloadData } from "./use-account";

const languageOptions = Object.entries(languageNames).map(([value, label]) => ({ value, label }));

export function ProfileScreen() {
  const { t, i18n } = useTranslation("profile");
  const user = useUser();
  const download = useDownloadData();
  const [signingOut, setSigningOut] = useState(false);
  const words = (name) => ({ title: t(`${name}.title`), subtitle: t(`${name}.hint`) });
  const open = (path) => () => router.navigate(path);

  return (
    <Screen title={t("app:tabs.profile")}>
      <Card>
        <ListRow
          label={`${user.name}: ${t("details.edit")}`}
          left={<Avatar name={user.name} />}
          title={user.name}
          subtitle={user.phone ? formatPhone(user.phone) : user.email}
          onPress={open("/my-details")}
        />
      </Card>
      <PendingEmailBanner />

      <Section title={t("sections.rides")}>
        <Card>
          <ListRow icon={MapPin} {...words("places")} onPress={open("/saved-places")} />
          <ListRow icon={Users} {...words("contacts")} onPress={open("/trusted-contacts")} />
          <ListRow icon={ShieldCheck} {...words("homeSafe")} onPress={open("/home-safe")} />
        </Card>
      </Section>

      <Section title={t("sections.language")}>
        <Segmented
          label={t("sections.language")}
          options={languageOptions}
          value={i18n.language}
          onChange={setLanguage}
        />
      </Section>

      <Section title={t("sections.data")}>
        <Card>
          <ListRow
            icon={Download}
            {...words("download")}
            right={
              download.isPending ? (
                <ActivityIndicator aria-label={t("common:loading")} color={colors.cyan} />
              ) : undefined
            }
            onPress={download.start}
          />
          <ListRow icon={Trash2} tone="danger" {...words("deletion")} onPress={open("/delete-account")} />
        </Card>
      </Section>

      <Button
        variant="secondary"
        icon={LogOut}
        label={t("signOut.title")}
        onPress={() => setSigningOut(true)}
      />
      {signingOut && <SignOutSheet onClose={() => setSigningOut(false)} />}
    </Screen>
  );
}
