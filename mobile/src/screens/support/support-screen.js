import { formatPhone } from "@payana/common/phones.js";
import { router } from "expo-router";
import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge, Button, Card, Divider, ListRow, PagedList, Screen, Section, Text } from "@/components";
import { space } from "@/design/tokens";
import { useService } from "@/hooks/use-service";
import { dial } from "@/services/dial";
import { useHoursText } from "./hours-text";
import { useTickets } from "./support-queries";
import { TicketCard, ticketLooks } from "./ticket-card";

function GeneralChatRow({ hours }) {
  const { t } = useTranslation("support");
  return (
    <ListRow
      {...ticketLooks.general}
      tone={hours?.open ? "cyan" : "muted"}
      title={t("type.general")}
      subtitle={useHoursText(hours)}
      lines={0}
      right={hours?.opensAt ? <Badge tone="muted" label={t("state.closed")} /> : undefined}
      disabled={!hours?.open}
      onPress={() => router.push("/support-chat")}
      style={styles.readable}
    />
  );
}

function WaysToReachUs({ hours }) {
  const { t } = useTranslation("support");
  const { supportPhone } = useService();
  return (
    <View style={styles.ways}>
      <Card tone="danger">
        <View>
          <Text variant="heading">{t("emergency.title")}</Text>
          <Text variant="small" tone="soft">
            {t("emergency.text")}
          </Text>
        </View>
        <Button
          variant="danger"
          icon={ticketLooks.emergency.icon}
          label={t("type.emergency")}
          onPress={() => router.push("/sos")}
        />
      </Card>
      <Card>
        <GeneralChatRow hours={hours} />
        <Divider />
        <ListRow
          icon={Phone}
          title={t("call")}
          subtitle={supportPhone && formatPhone(supportPhone)}
          disabled={!supportPhone}
          onPress={() => dial(supportPhone)}
        />
        <Divider />
        <ListRow
          {...ticketLooks.feedback}
          title={t("type.feedback")}
          subtitle={t("feedbackHint")}
          onPress={() => router.push("/tickets/new")}
        />
      </Card>
      <Section title={t("requests.title")} />
    </View>
  );
}

export function SupportScreen() {
  const { t } = useTranslation("support");
  const tickets = useTickets();
  return (
    <Screen title={t("app:tabs.support")} scroll={false}>
      <PagedList
        query={tickets}
        header={<WaysToReachUs hours={tickets.data?.pages[0].hours} />}
        renderItem={(ticket) => <TicketCard ticket={ticket} />}
        empty={<Text tone="muted">{t("requests.none")}</Text>}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  ways: { gap: space.md },
  // The hours matter most just when the row is disabled.
  readable: { opacity: 1 }
});
