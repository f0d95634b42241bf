import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import Link2Off from "lucide-react-native/icons/link-2-off";
import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, EmptyState, QueryState, Screen } from "@/components";
import { colors, space } from "@/design/tokens";
import { useParts } from "@/device/parts";
import { useAction } from "@/hooks/use-action";
import { safety } from "./safety-queries";
import { useShareTrip } from "./use-share-trip";

export function SharedTripScreen() {
  const { t } = useTranslation("safety");
  const { id } = useLocalSearchParams();
  const { WebView } = useParts();
  const query = useQuery({
    queryKey: ["bookings", "link", id],
    queryFn: () => safety.sharedLink(id),
    gcTime: 0
  });
  const share = useShareTrip(id);
  const stop = useAction({ run: () => safety.stopSharing(id), refresh: ["bookings"] });
  const url = query.data?.link?.url;

  const footer = url ? (
    <Button
      variant="secondary"
      tone="danger"
      icon={Link2Off}
      label={t("share.stop")}
      busy={stop.isPending}
      onPress={stop.start}
    />
  ) : (
    <Button icon={Share2} label={t("share.anew")} busy={share.isPending} onPress={share.start} />
  );

  return (
    <Screen
      back
      scroll={false}
      title={t("share.title")}
      subtitle={url && t("share.preview")}
      footer={query.data && footer}
    >
      <QueryState query={query}>
        {() =>
          url ? (
            <View style={styles.frame}>
              <WebView url={url} title={t("share.title")} />
            </View>
          ) : (
            <EmptyState icon={Link2Off} tone="muted" title={t("share.off")} text={t("share.offText")} />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    marginHorizontal: -space.gutter,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline
  }
});
