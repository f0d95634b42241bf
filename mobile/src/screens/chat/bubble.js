import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Row, Tappable, Text } from "@/components";
import { colors, radii, space, tint } from "@/design/tokens";
import { useServiceTime } from "@/hooks/use-service";

const stateIcons = { sending: Clock, sent: Check, failed: RotateCw };

export function Bubble({ message: { sender, text, at, state = "sent" }, otherName, onResend }) {
  const { t } = useTranslation("support");
  const time = useServiceTime();
  const own = sender === "rider";
  const failed = state === "failed";
  const tone = failed ? "danger" : "soft";
  const Frame = failed ? Tappable : View;
  const when = at && (time.isoDate(at) === time.isoDate(time.now()) ? time.time(at) : time.dateTime(at));

  return (
    <Frame
      {...(failed && { onPress: onResend })}
      style={[styles.bubble, own ? styles.own : styles.other, failed && styles.failed]}
    >
      <Text selectable={!failed}>{text}</Text>
      <Row gap={space.xxs} style={own && styles.ownNote}>
        <Text variant="tiny" tone={tone} style={styles.note}>
          {[own ? t(`chat.${state}`) : otherName, when].filter(Boolean).join(" · ")}
        </Text>
        {own && <Icon icon={stateIcons[state]} tone={tone} size={12} />}
      </Row>
    </Frame>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "86%",
    gap: 2,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.card
  },
  own: { alignSelf: "flex-end", borderBottomRightRadius: space.xxs, backgroundColor: tint(colors.cyan) },
  other: { alignSelf: "flex-start", borderBottomLeftRadius: space.xxs, backgroundColor: colors.panel },
  failed: { borderColor: tint(colors.danger, 0.55), backgroundColor: tint(colors.danger, 0.07) },
  ownNote: { justifyContent: "flex-end" },
  note: { flexShrink: 1 }
});
