import { nightHours } from "@payana/common/support.js";
import { router } from "expo-router";
import Eye from "lucide-react-native/icons/eye";
import MoonStar from "lucide-react-native/icons/moon-star";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { Card, Divider, ListRow, QueryState, Screen, Section, Switch } from "@/components";
import { useContacts, useHomeSafe, useHomeSafeAction } from "./safety-queries";

function Setting({ name, settings }) {
  const { t } = useTranslation("safety");
  const save = useHomeSafeAction("setHomeSafe");
  return (
    <Switch
      label={t(`homeSafe.${name}.label`)}
      hint={t(`homeSafe.${name}.hint`)}
      value={(save.isPending ? save.variables : settings)[name]}
      onChange={(on) => save.start({ [name]: on })}
    />
  );
}

export function HomeSafeScreen() {
  const { t } = useTranslation("safety");
  const names = useContacts({ refetchOnMount: false })
    .data?.map(({ name }) => name)
    .join(", ");
  return (
    <Screen back title={t("homeSafe.title")}>
      <ListRow
        icon={MoonStar}
        tone="lavender"
        title={t("homeSafe.promise")}
        subtitle={t("homeSafe.about")}
        lines={0}
      />
      <Card>
        <ListRow
          icon={Users}
          tone={names ? "cyan" : "warning"}
          title={t("contacts.title")}
          subtitle={names || t("homeSafe.addFirst")}
          onPress={() => router.push("/trusted-contacts")}
        />
      </Card>
      <QueryState query={useHomeSafe()}>
        {(settings) => (
          <Section title={t("homeSafe.night", { replace: nightHours })}>
            <Card>
              <Setting name="shareAtNight" settings={settings} />
              <Divider />
              <Setting name="checkInAtNight" settings={settings} />
            </Card>
          </Section>
        )}
      </QueryState>
      <Section title={t("watch.alwaysOn")}>
        <Card>
          <ListRow icon={Eye} tone="success" title={t("watch.title")} subtitle={t("watch.about")} lines={0} />
        </Card>
      </Section>
    </Screen>
  );
}
