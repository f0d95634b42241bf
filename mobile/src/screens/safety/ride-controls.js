import { router } from "expo-router";
import HouseHeart from "lucide-react-native/icons/house-heart";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Phone from "lucide-react-native/icons/phone";
import Radio from "lucide-react-native/icons/radio";
import Share2 from "lucide-react-native/icons/share-2";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import Siren from "lucide-react-native/icons/siren";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Banner, Button, IconButton, ListRow, Row, Switch } from "@/components";
import { space } from "@/design/tokens";
import { useLive } from "@/hooks/use-ride";
import { useServiceTime } from "@/hooks/use-service";
import { ticketLooks } from "@/screens/support/ticket-card";
import { dial } from "@/services/dial";
import { refreshTopic } from "@/services/query-client";
import { useHomeSafe, useHomeSafeAction } from "./safety-queries";
import { useShareTrip } from "./use-share-trip";

const openPart = (ride, part) => () => router.push(`/ride/${ride.id}/${part}`);

/** The poll's flags. They also bring a question or a check-in to light when there is no socket. */
function useFlags(ride) {
  const flags = useLive(ride, (live) => live.flags);
  useEffect(() => {
    // Questions and check-ins exist only once a trip has started.
    if (ride.startedAt) refreshTopic("safety");
  }, [flags.question, flags.checkIn, ride.status, ride.startedAt]);
  return flags;
}

export function SosButton({ ride }) {
  const { t } = useTranslation("safety");
  return (
    <Button
      compact
      variant="danger"
      icon={Siren}
      label={t("actions.sos")}
      onPress={() => router.push({ pathname: "/sos", params: { bookingId: ride.id } })}
    />
  );
}

function CheckInSwitch({ ride }) {
  const { t } = useTranslation("safety");
  const time = useServiceTime();
  const { data } = useHomeSafe({ refetchOnMount: false });
  const awaited = data?.checkIns.find(({ bookingId }) => bookingId === ride.id);
  const turnOff = useHomeSafeAction("checkIn");
  const turnOn = useHomeSafeAction("expectCheckIn", {
    onError: ({ code }) => code === "noContacts" && router.push("/trusted-contacts")
  });
  return (
    <Switch
      icon={HouseHeart}
      tone="lavender"
      label={t("homeSafe.title")}
      hint={awaited ? t("checkIn.by", { time: time.time(awaited.dueAt) }) : t("checkIn.offer")}
      value={awaited}
      onChange={(on) => (on ? turnOn : turnOff).start(ride.id)}
    />
  );
}

export function TripActions({ ride }) {
  const { t } = useTranslation("safety");
  const { unreadMessages, shared } = useFlags(ride);
  const share = useShareTrip(ride.id);
  const action = (name) => ({ captioned: true, label: t(`actions.${name}`), style: styles.action });
  return (
    <>
      <Row gap={0} style={styles.actions}>
        <IconButton {...action("call")} icon={Phone} onPress={() => dial(ride.driver.phone)} />
        <IconButton
          {...action("message")}
          icon={MessageCircle}
          count={unreadMessages}
          onPress={openPart(ride, "chat")}
        />
        <IconButton {...action("share")} icon={Share2} disabled={share.isPending} onPress={share.start} />
        <IconButton {...action("report")} icon={ShieldAlert} onPress={openPart(ride, "report")} />
      </Row>
      {shared && (
        <Banner
          tone="success"
          icon={Radio}
          text={t("share.on")}
          action={{ label: t("share.manage"), onPress: openPart(ride, "shared") }}
        />
      )}
      {ride.status === "started" && <CheckInSwitch ride={ride} />}
    </>
  );
}

export function PastRideHelp({ ride }) {
  const { t } = useTranslation("support");
  useFlags(ride);
  return (
    <>
      {["lostItem", "fareQuestion"].map((topic) => (
        <ListRow
          key={topic}
          {...ticketLooks[topic]}
          title={t(`form.${topic}.start`)}
          onPress={() => router.push({ pathname: "/tickets/new", params: { topic, bookingId: ride.id } })}
        />
      ))}
      <ListRow
        icon={MessageCircle}
        tone="lavender"
        title={t("chat.title")}
        onPress={openPart(ride, "chat")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: "flex-start", marginHorizontal: -space.xs },
  action: { minWidth: "21%", paddingHorizontal: space.xxs, flexGrow: 1, flexShrink: 1 }
});
