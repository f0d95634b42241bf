import { formatPoint } from "@payana/common/geo.js";
import { limits } from "@payana/common/limits.js";
import { Redirect, router } from "expo-router";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPinned from "lucide-react-native/icons/map-pinned";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import X from "lucide-react-native/icons/x";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, StyleSheet } from "react-native";
import { Button, EmptyState, Icon, Input, MapCredit, QueryState, Screen, Tappable } from "@/components";
import { colors, space } from "@/design/tokens";
import { useDebounced } from "@/hooks/use-debounced";
import { openQuestion } from "./choose-place";
import { categoryIcons } from "./place-icons";
import { PlaceList } from "./place-list";
import { usePlaceSearch, useUsualPlaces } from "./place-queries";
import { useHere } from "./use-here";

const entryOf = (place) => ({
  key: `${place.label} ${formatPoint(place)}`,
  icon: categoryIcons[place.category] ?? categoryIcons.other,
  name: place.label,
  detail: place.locality,
  place
});

function Suggestions({ here, usual: { saved, recent }, ...list }) {
  const { t } = useTranslation("places");
  const current = here && {
    key: "here",
    icon: LocateFixed,
    name: t("here"),
    detail: here.label,
    place: here
  };
  return (
    <>
      {current && <PlaceList entries={[current]} tone="cyan" onPick={list.onPick} />}
      <PlaceList title={t("saved")} entries={saved} tone="lavender" {...list} />
      <PlaceList title={t("recent")} entries={recent} {...list} />
      {saved.length + recent.length === 0 && (
        <EmptyState icon={Search} title={t("start.title")} text={t("start.text")} />
      )}
    </>
  );
}

function Results({ words, search, usual, ...list }) {
  const { t } = useTranslation("places");
  const saved = usual.saved.filter(({ name }) => name.toLowerCase().startsWith(words.toLowerCase()));
  // The last results stay while the next load, but offline they would pass for the answer.
  const query = search.isPaused && search.isPlaceholderData ? { ...search, data: undefined } : search;
  return (
    <>
      <PlaceList entries={saved} tone="lavender" {...list} />
      <QueryState query={query}>
        {({ places }) =>
          places.length + saved.length > 0 ? (
            <PlaceList entries={places.map(entryOf)} {...list} />
          ) : (
            <EmptyState icon={SearchX} title={t("none.title")} text={t("none.text")} />
          )
        }
      </QueryState>
    </>
  );
}

function PlaceSearch({ question }) {
  const { t } = useTranslation("places");
  const here = useHere();
  const usual = useUsualPlaces();
  const [typed, setTyped] = useState("");
  const words = typed.trim();
  const near = question.near ?? here.point;
  const search = usePlaceSearch(useDebounced(words), near);

  useEffect(() => () => question.answer(null), [question]);

  function pick(place) {
    if (openQuestion() !== question) return;
    router.back();
    question.answer(place);
  }

  return (
    <Screen
      back
      title={question.title}
      scroll={false}
      contentStyle={styles.content}
      footer={
        <>
          <Button
            variant="secondary"
            icon={MapPinned}
            label={t("pin.open")}
            onPress={() => router.navigate("/pin")}
          />
          <MapCredit style={styles.credit} />
        </>
      }
    >
      <Input
        autoFocus
        hideLabel
        label={t("search")}
        placeholder={t("placeholder")}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={limits.label}
        value={typed}
        onChangeText={setTyped}
        left={
          search.isFetching ? (
            <ActivityIndicator aria-hidden color={colors.cyan} />
          ) : (
            <Icon icon={Search} tone="muted" />
          )
        }
        right={
          Boolean(typed) && (
            <Tappable label={t("clear")} onPress={() => setTyped("")} style={styles.clear}>
              <Icon icon={X} tone="muted" size={18} />
            </Tappable>
          )
        }
      />
      <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} contentContainerStyle={styles.lists}>
        {words ? (
          <Results words={words} search={search} usual={usual} near={near} onPick={pick} />
        ) : (
          <Suggestions here={here.place} usual={usual} near={near} onPick={pick} />
        )}
      </ScrollView>
    </Screen>
  );
}

export function PlaceSearchScreen() {
  const [question] = useState(openQuestion);
  return question ? <PlaceSearch question={question} /> : <Redirect href="/" />;
}

const styles = StyleSheet.create({
  content: { gap: space.xs, paddingBottom: 0 },
  lists: { flexGrow: 1, gap: space.xs },
  clear: { alignItems: "center", justifyContent: "center", marginRight: -space.sm },
  credit: { textAlign: "center" }
});
