import { Redirect, useLocalSearchParams } from "expo-router";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { EmptyState, goBack, IconButton, Screen, Segmented } from "@/components";
import { space } from "@/design/tokens";
import { useServiceTime } from "@/hooks/use-service";
import { arrangeJourneys, filterChoices, journeyOrders, noFilters } from "./arrange-journeys";
import { DayStrip } from "./day-strip";
import { FilterSheet } from "./filter-sheet";
import { JourneyCard } from "./journey-card";
import { dotted } from "./lines";
import { modeIcons, searchPath } from "./modes";
import { ResultList } from "./result-list";
import { useResults } from "./travel-queries";
import { changeSearch, checkOut, useSearch } from "./travel-store";

export function JourneyResultsScreen() {
  const { mode } = useLocalSearchParams();
  const { t } = useTranslation("travel");
  const time = useServiceTime();
  const search = useSearch(mode);
  const query = useResults(search);
  const [order, setOrder] = useState(journeyOrders[0]);
  const [filters, setFilters] = useState(noFilters);
  const [filtering, setFiltering] = useState(false);
  if (!query.isEnabled) return <Redirect href={searchPath(mode)} />;

  const all = query.data?.results ?? [];
  const journeys = arrangeJourneys(all, {
    order,
    filters,
    hourOf: (moment) => time.wallClock(moment).hour()
  });
  const choose = ({ id, options }) =>
    checkOut({
      mode,
      party: search.passengers,
      result: all.find((result) => result.id === id),
      option: options[0]
    });

  const empty = all.length
    ? {
        title: t("results.filteredOut"),
        action: { label: t("results.clearFilters"), onPress: () => setFilters(noFilters) }
      }
    : {
        title: t(`modes.${mode}.none`),
        text: t("results.noneText"),
        action: { label: t("results.change"), onPress: goBack }
      };

  return (
    <Screen
      back
      scroll={false}
      title={t("route", { from: search.from.city, to: search.to.city })}
      subtitle={dotted(
        time.day(time.fromWallClock(search.date)),
        t("passengers", { count: search.passengers })
      )}
      right={
        <IconButton
          icon={SlidersHorizontal}
          label={t("filters.title")}
          count={Object.values(filters).flat().length}
          disabled={!all.length}
          onPress={() => setFiltering(true)}
        />
      }
      contentStyle={styles.content}
    >
      <DayStrip value={search.date} onChange={(date) => changeSearch(mode, { date })} />
      <Segmented
        label={t("results.sort")}
        options={journeyOrders.map((value) => ({ value, label: t(`orders.${value}`) }))}
        value={order}
        onChange={setOrder}
      />
      <ResultList
        key={`${search.date} ${order}`}
        query={query}
        results={journeys}
        renderResult={(journey) => (
          <JourneyCard search={search} journey={journey} onPress={() => choose(journey)} />
        )}
        empty={<EmptyState icon={modeIcons[mode]} {...empty} />}
      />
      {filtering && (
        <FilterSheet
          choices={filterChoices(mode, all)}
          filters={filters}
          matches={journeys.length}
          onChange={setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: space.sm } });
