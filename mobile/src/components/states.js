import CircleAlert from "lucide-react-native/icons/circle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, space } from "@/design/tokens";
import { retryQuery } from "@/services/query-client";
import { Button } from "./button";
import { IconDisc } from "./icon";
import { Text } from "./text";

export function Loading({ text }) {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={text ?? t("loading")} size="large" color={colors.cyan} />
      {Boolean(text) && (
        <Text tone="muted" centred>
          {text}
        </Text>
      )}
    </View>
  );
}

/** `action` is the props of a button. */
export function EmptyState({ icon, tone, title, text, action }) {
  return (
    <View style={styles.state}>
      {icon && <IconDisc icon={icon} tone={tone} size={64} />}
      <Text variant="heading" centred>
        {title}
      </Text>
      {Boolean(text) && (
        <Text tone="muted" centred style={styles.text}>
          {text}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

/** Shows `children(data)` once there is any, even from the cache, and until then why there is none. */
export function QueryState({ query, loadingText, children }) {
  const { t } = useTranslation("app");
  if (query.data !== undefined) return children(query.data);

  const action = { variant: "secondary", label: t("tryAgain"), onPress: () => retryQuery(query.refetch) };
  if (query.isPaused) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t("offline.title")}
        text={t("offline.text")}
        action={action}
      />
    );
  }
  if (!query.isError) return <Loading text={loadingText} />;
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={t("loadFailed")}
      text={query.error.message}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingVertical: space.lg
  },
  text: { maxWidth: 300 },
  action: { minWidth: 180, marginTop: space.sm }
});
