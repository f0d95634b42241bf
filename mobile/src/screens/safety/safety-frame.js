import { router, usePathname } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Siren from "lucide-react-native/icons/siren";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { Button, Icon, Row, Tappable, Text } from "@/components";
import { colors, space, tint } from "@/design/tokens";
import { useAction } from "@/hooks/use-action";
import { useServiceTime } from "@/hooks/use-service";
import { safety, useContacts, useHomeSafe, useHomeSafeAction, useQuestion } from "./safety-queries";
import { queueSos } from "./sos-queue";
import { useSosDelivery } from "./use-sos-delivery";

function Strip({ tone, children }) {
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View
      role="alert"
      aria-live="assertive"
      style={[styles.strip, { paddingTop, backgroundColor: tint(colors[tone], 0.18) }]}
    >
      {children}
    </View>
  );
}

function Prompt({ tone, title, text, answers }) {
  return (
    <Strip tone={tone}>
      <View style={styles.prompt}>
        <Text role="heading" variant="heading" tone={tone}>
          {title}
        </Text>
        <Text variant="small">{text}</Text>
        <Row gap={space.xs} wrap style={styles.answers}>
          {answers.filter(Boolean).map((answer) => (
            <Button key={answer.label} compact style={styles.answer} {...answer} />
          ))}
        </Row>
      </View>
    </Strip>
  );
}

function AreYouOk({ question: { id, reason, bookingId } }) {
  const { t } = useTranslation("safety");
  const sayOk = useAction({ run: () => safety.answer(id, true), refresh: ["safety"] });
  function sayNo() {
    queueSos({ bookingId, questionId: id });
    router.navigate({ pathname: "/sos", params: { bookingId } });
  }
  const answers = [
    { variant: "secondary", label: t("watch.yes"), busy: sayOk.isPending, onPress: sayOk.start },
    { variant: "danger", label: t("watch.no"), onPress: sayNo }
  ];
  return <Prompt tone="warning" title={t("watch.question")} text={t(`watch.${reason}`)} answers={answers} />;
}

function CheckInDue({ checkIn: { bookingId, dueAt, alertedAt } }) {
  const { t } = useTranslation("safety");
  const time = useServiceTime().time(alertedAt ?? dueAt);
  const checkIn = useHomeSafeAction("checkIn");
  const putOff = useHomeSafeAction("expectCheckIn");
  const button = (action, label) => ({
    label,
    busy: action.isPending,
    onPress: () => action.start(bookingId)
  });
  const answers = [
    button(checkIn, t("checkIn.safe")),
    !alertedAt && { ...button(putOff, t("checkIn.later")), variant: "secondary" }
  ];
  return (
    <Prompt
      tone="lavender"
      title={t("checkIn.question")}
      text={t(alertedAt ? "checkIn.alerted" : "checkIn.by", { time })}
      answers={answers}
    />
  );
}

function SosIsOn({ stage }) {
  const { t } = useTranslation("safety");
  return (
    <Strip tone="danger">
      <Tappable onPress={() => router.push("/sos")} style={styles.sos}>
        <Icon icon={Siren} tone="danger" size={18} />
        <Text variant="small" bold style={styles.fill}>
          {t(`sos.stage.${stage}`)}
        </Text>
        <Icon icon={ChevronRight} size={18} />
      </Tappable>
    </Strip>
  );
}

function useMostPressing() {
  const stage = useSosDelivery();
  const question = useQuestion();
  const checkIn = useHomeSafe().data?.checkIns.find(({ pressing }) => pressing);
  if (usePathname() === "/sos") return null;
  if (question && stage !== "queued") return <AreYouOk question={question} />;
  if (checkIn && stage !== "queued") return <CheckInDue checkIn={checkIn} />;
  return stage && <SosIsOn stage={stage} />;
}

/** Puts the most pressing matter of safety above whichever screen is open, where it covers nothing. */
export function SafetyFrame({ children }) {
  useContacts();
  const strip = useMostPressing();
  const hasStrip = Boolean(strip);
  const insets = useSafeAreaInsets();
  const insetsBelow = useMemo(() => (hasStrip ? { ...insets, top: 0 } : insets), [hasStrip, insets]);
  return (
    <View style={styles.fill}>
      {strip}
      <SafeAreaInsetsContext value={insetsBelow}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  strip: { paddingHorizontal: space.gutter },
  prompt: { paddingVertical: space.sm },
  answers: { marginTop: space.xs },
  answer: { flexGrow: 1 },
  sos: { flexDirection: "row", alignItems: "center", gap: space.xs }
});
