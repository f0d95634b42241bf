import { formatMoney } from "@payana/common/money.js";
import { paymentMethods } from "@payana/common/rides.js";
import { setStringAsync } from "expo-clipboard";
import { Image } from "expo-image";
import Banknote from "lucide-react-native/icons/banknote";
import Copy from "lucide-react-native/icons/copy";
import Share2 from "lucide-react-native/icons/share-2";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Banner, Chip, Row, Segmented, Text } from "@/components";
import { radii, space } from "@/design/tokens";
import { useParts } from "@/device/parts";
import { useRideAction } from "@/hooks/use-ride";
import { showError, showNotice } from "@/services/toasts";

// Nobody can scan their own screen, so the code can also be shared to a UPI app, or its ID copied.
function DriverQr({ ride: { qrUrl, upiId }, name }) {
  const { t } = useTranslation("trip");
  const { share } = useParts();
  const [failed, setFailed] = useState(false);
  const copy = () => setStringAsync(upiId).then(() => showNotice(t("pay.copied", { upiId })));
  const shareQr = () =>
    share.image({ name: "payana-qr.png", url: qrUrl }).catch(() => showError(t("pay.qrFailed")));

  return (
    <>
      {failed ? (
        <Banner
          tone="warning"
          icon={WifiOff}
          text={t("pay.qrFailed")}
          action={{ label: t("common:retry"), onPress: () => setFailed(false) }}
        />
      ) : (
        <Image
          source={{ uri: qrUrl }}
          accessible
          accessibilityLabel={t("pay.qr", { name })}
          onError={() => setFailed(true)}
          style={styles.qr}
        />
      )}
      <Row wrap gap={space.xs} style={styles.actions}>
        {upiId && <Chip icon={Copy} label={t("pay.copy")} onPress={copy} />}
        <Chip icon={Share2} label={t("pay.share")} onPress={shareQr} />
      </Row>
    </>
  );
}

export function Payment({ ride, name }) {
  const { t } = useTranslation("trip");
  // Kept here too, so that the choice shows at once and without a signal.
  const [method, setMethod] = useState(ride.paymentMethod);
  const choice = useRideAction("choosePayment", ride);

  function choose(chosen) {
    setMethod(chosen);
    choice.mutate(chosen);
  }

  return (
    <>
      <Segmented
        label={t("pay.choose")}
        options={paymentMethods.map((value) => ({ value, label: t(`ride:paymentMethod.${value}`) }))}
        value={method}
        onChange={choose}
      />
      {!method && (
        <Text variant="small" tone="soft" centred>
          {t("pay.direct", { name })}
        </Text>
      )}
      {method === "qr" && <DriverQr ride={ride} name={name} />}
      {method === "cash" && (
        <Banner
          tone="success"
          icon={Banknote}
          title={t("pay.cash", { name, amount: formatMoney(ride.finalFare) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  qr: { width: 190, height: 190, alignSelf: "center", borderRadius: radii.card, backgroundColor: "white" },
  actions: { justifyContent: "center" }
});
