import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { QueryState, Screen } from "@/components";
import { useRide } from "@/hooks/use-ride";

/** Shows `screen` with the ride that the route names, and until there is one, why not. */
export function RideFromRoute({ screen: RideScreen, refetchOnMount = true }) {
  const { t } = useTranslation("trip");
  const query = useRide(useLocalSearchParams().id, { refetchOnMount });
  if (query.data) return <RideScreen ride={query.data} />;
  return (
    <Screen back title={t("yourRide")}>
      <QueryState query={query} />
    </Screen>
  );
}
