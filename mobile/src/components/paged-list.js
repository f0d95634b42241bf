import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, RefreshControl, StyleSheet } from "react-native";
import { colors, space } from "@/design/tokens";
import { retryQuery } from "@/services/query-client";
import { Button } from "./button";
import { Loading, QueryState } from "./states";

/** A virtualised list of a `usePagedQuery`, for a Screen with `scroll={false}`. */
export function PagedList({ query, renderItem, empty, header, contentStyle, ...props }) {
  const { t } = useTranslation("app");
  const [pulled, setPulled] = useState(false);
  const loadMore = () => query.fetchNextPage({ cancelRefetch: false });

  function refresh() {
    setPulled(true);
    retryQuery(query.refetch).finally(() => setPulled(false));
  }

  const more = query.isFetchingNextPage ? (
    <Loading />
  ) : (
    <Button variant="text" label={t("showMore")} onPress={() => retryQuery(loadMore)} />
  );

  return (
    <FlatList
      data={query.items}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
      ListFooterComponent={query.hasNextPage ? more : null}
      onEndReached={() => query.hasNextPage && !query.isError && loadMore()}
      onEndReachedThreshold={0.5}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl refreshing={pulled} onRefresh={refresh} tintColor={colors.cyan} />}
      contentContainerStyle={[styles.content, contentStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: space.sm } });
