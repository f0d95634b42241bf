import { formatPoint } from "@payana/common/geo.js";
import { router } from "expo-router";
import Headset from "lucide-react-native/icons/headset";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { Banner, Button, Card, ListRow } from "@/components";
import { useParts } from "@/device/parts";
import { keptRide } from "@/hooks/use-ride";
import { showError } from "@/services/toasts";
import { useContacts } from "./safety-queries";
import { allowLocation, lastPosition } from "./use-sos-position";

export function LocationOff() {
  const { t } = useTranslation("safety");
  return (
    <Banner
      tone="warning"
      icon={LocateOff}
      text={t("sos.locationOff")}
      action={{ label: t("sos.allow"), onPress: allowLocation }}
    />
  );
}

/** An SMS often gets through where data does not. */
export function QueuedSos({ bookingId }) {
  const { t } = useTranslation("safety");
  const { share } = useParts();
  const contacts = useContacts().data ?? [];

  function compose() {
    const { driver, vehicle } = keptRide(bookingId) ?? {};
    const position = lastPosition();
    const lines = [
      t("sos.sms.help"),
      position && t("sos.sms.position", { point: formatPoint(position) }),
      driver && t("sos.sms.driver", { driver: driver.name }),
      vehicle?.plate
    ];
    share
      .sms({ phones: contacts.map(({ phone }) => phone), message: lines.filter(Boolean).join("\n") })
      .catch(() => showError(t("sos.sms.unable")));
  }

  return (
    <>
      <Banner busy tone="warning" title={t("sos.stage.queued")} text={t("sos.explain.queued")} />
      <Button icon={MessageSquareText} label={t("sos.sms.send")} onPress={compose} />
    </>
  );
}

export function DeliveredSos({ emergency: { id, contactsTold, replies }, stage, located }) {
  const { t } = useTranslation("safety");
  const fromStaff = replies.findLast(({ sender }) => sender === "staff");
  const waiting = stage === "delivered";
  return (
    <>
      <Banner
        busy={waiting}
        tone={waiting ? "cyan" : "success"}
        icon={Headset}
        title={t(`sos.stage.${stage}`)}
        text={t(`sos.explain.${stage}`)}
      />
      <Card>
        <ListRow
          icon={Users}
          tone={contactsTold ? "success" : "muted"}
          title={contactsTold ? t("sos.told", { count: contactsTold }) : t("sos.toldNobody")}
          lines={0}
        />
        {located && (
          <ListRow
            icon={LocateFixed}
            tone="success"
            title={t("sos.located")}
            subtitle={t("sos.keepOpen")}
            lines={0}
          />
        )}
        <ListRow
          icon={MessageSquareText}
          title={t("sos.write")}
          subtitle={fromStaff?.text ?? t("sos.writeHint")}
          onPress={() => router.push(`/tickets/${id}`)}
        />
      </Card>
    </>
  );
}
