import { HOUR } from "@payana/common/durations.js";
import { limits } from "@payana/common/limits.js";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, goBack, Input, ListRow, QueryState, Screen } from "@/components";
import { useDebounced } from "@/hooks/use-debounced";
import { modeIcons } from "./modes";
import { describeLocation } from "./search-fields";
import { travel } from "./travel-queries";
import { changeSearch } from "./travel-store";

export function LocationScreen() {
  const { mode, field } = useLocalSearchParams();
  const { t } = useTranslation("travel");
  const [typed, setTyped] = useState("");
  const sought = useDebounced(typed.trim());
  const query = useQuery({
    queryKey: ["travelLocations", mode, sought],
    queryFn: () => travel.locations(mode, sought),
    placeholderData: keepPreviousData,
    staleTime: HOUR
  });

  function choose(location) {
    changeSearch(mode, { [field]: location });
    goBack();
  }

  const suggestion = (location) => (
    <ListRow
      key={location.code}
      icon={modeIcons[mode]}
      title={location.city}
      subtitle={describeLocation(mode, location)}
      right={null}
      onPress={() => choose(location)}
    />
  );

  return (
    <Screen back title={t(`places.${field}`)}>
      <Input
        autoFocus
        hideLabel
        autoCorrect={false}
        icon={Search}
        label={t(`modes.${mode}.place`)}
        placeholder={t(`modes.${mode}.place`)}
        maxLength={limits.name}
        value={typed}
        onChangeText={setTyped}
      />
      <QueryState query={query}>
        {({ locations }) =>
          locations.length ? (
            locations.map(suggestion)
          ) : (
            <EmptyState icon={SearchX} title={t("places.none")} text={t("places.noneText")} />
          )
        }
      </QueryState>
    </Screen>
  );
}
