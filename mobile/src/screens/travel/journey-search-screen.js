import { limits } from "@payana/common/limits.js";
import { journeyModes } from "@payana/common/travel.js";
import { Redirect, useLocalSearchParams } from "expo-router";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Divider, IconButton, Row, Stepper } from "@/components";
import { space } from "@/design/tokens";
import { DayField, LocationField } from "./search-fields";
import { SearchForm } from "./search-form";
import { changeSearch, useSearch } from "./travel-store";

export function JourneySearchScreen() {
  const { mode } = useLocalSearchParams();
  const { t } = useTranslation("travel");
  const search = useSearch(mode);
  const change = (changes) => changeSearch(mode, changes);
  if (!journeyModes.includes(mode)) return <Redirect href="/" />;

  return (
    <SearchForm search={search}>
      {(errors) => (
        <>
          <Card>
            <Row>
              <View style={styles.ends}>
                <LocationField search={search} field="from" error={errors.from} />
                <Divider />
                <LocationField search={search} field="to" error={errors.to} />
              </View>
              <IconButton
                icon={ArrowUpDown}
                tone="cyan"
                label={t("search.swap")}
                onPress={() => change({ from: search.to, to: search.from })}
              />
            </Row>
          </Card>
          <DayField label={t("search.date")} value={search.date} onChange={(date) => change({ date })} />
          <Card>
            <Stepper
              label={t("search.passengers")}
              value={search.passengers}
              max={limits.passengers}
              onChange={(passengers) => change({ passengers })}
            />
          </Card>
        </>
      )}
    </SearchForm>
  );
}

const styles = StyleSheet.create({ ends: { flex: 1, gap: space.sm } });
