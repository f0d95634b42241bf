import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { Banner, QueryState } from "@/components";
import { space } from "@/design/tokens";

/** Draws only what is near the screen, so that 500 results open as fast as 20. */
export function ResultList({ query, results, renderResult, empty }) {
  const { t } = useTranslation("travel");
  const someMissing = (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      busy={query.isFetching}
      text={t("results.partial")}
      action={{ label: t("common:retry"), onPress: query.refetch }}
    />
  );

  return (
    <QueryState query={query} loadingText={t("results.loading")}>
      {({ partial }) => (
        <FlatList
          data={results}
          renderItem={({ item }) => renderResult(item)}
          ListHeaderComponent={partial ? someMissing : null}
          ListEmptyComponent={empty}
          initialNumToRender={6}
          windowSize={5}
          contentContainerStyle={styles.list}
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, gap: space.sm } });
