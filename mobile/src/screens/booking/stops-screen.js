import { limits } from "@payana/common/limits.js";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, goBack, Icon, ListRow, MapScreen, Row, Tappable, Text } from "@/components";
import { colors, radii } from "@/design/tokens";
import { choosePlace } from "@/screens/places/choose-place";
import { changeDraft } from "./draft";
import { RoutePill } from "./route-pill";
import { useBookingForm } from "./use-booking-form";

function StopAction({ icon, ...props }) {
  return (
    <Tappable style={styles.action} {...props}>
      <Icon icon={icon} tone="soft" size={18} />
    </Tappable>
  );
}

function StopRow({ stops, index }) {
  const { t } = useTranslation("booking");
  const stop = stops[index];
  const others = stops.filter((_, other) => other !== index);
  const moveTo = (at) => changeDraft({ stops: [...others.slice(0, at), stop, ...others.slice(at)] });
  const label = (action) => t(`stops.${action}`, { place: stop.label });

  return (
    <ListRow
      left={
        <View style={styles.number}>
          <Text variant="tiny" tone="onAccent" bold>
            {index + 1}
          </Text>
        </View>
      }
      title={stop.label}
      right={
        <Row gap={0}>
          <StopAction
            icon={ArrowUp}
            label={label("earlier")}
            disabled={index === 0}
            onPress={() => moveTo(index - 1)}
          />
          <StopAction
            icon={ArrowDown}
            label={label("later")}
            disabled={index === others.length}
            onPress={() => moveTo(index + 1)}
          />
          <StopAction icon={X} label={label("remove")} onPress={() => changeDraft({ stops: others })} />
        </Row>
      }
    />
  );
}

export function StopsScreen() {
  const { t } = useTranslation("booking");
  const { plan, estimate, map } = useBookingForm("taxi");
  const { pickup, stops } = plan;
  const full = stops.length >= limits.stops;

  async function addStop() {
    const stop = await choosePlace({ title: t("stops.add"), near: stops.at(-1) ?? pickup });
    if (stop) changeDraft({ stops: [...stops, stop] });
  }

  return (
    <MapScreen
      back
      map={map}
      right={<RoutePill estimate={estimate.data} />}
      footer={
        <Row>
          <Button
            variant="secondary"
            icon={Plus}
            label={t("stops.add")}
            disabled={full}
            onPress={addStop}
            style={styles.button}
          />
          <Button label={t("common:done")} onPress={goBack} style={styles.button} />
        </Row>
      }
    >
      <View>
        <Text role="heading" variant="title">
          {t("stops.title")}
        </Text>
        <Text variant="small" tone="muted">
          {t(full ? "input:stops" : "stops.about")}
        </Text>
      </View>
      {stops.map((_, index) => (
        <StopRow key={index} stops={stops} index={index} />
      ))}
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: 22,
    minHeight: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.soft
  },
  action: { alignItems: "center", justifyContent: "center" },
  button: { flexGrow: 1, flexShrink: 1 }
});
