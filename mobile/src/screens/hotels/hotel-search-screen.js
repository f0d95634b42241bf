import { limits } from "@payana/common/limits.js";
import { addDays, daysBetween } from "@payana/common/travel.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Divider, Row, Stepper } from "@/components";
import { DayField, LocationField } from "@/screens/travel/search-fields";
import { SearchForm } from "@/screens/travel/search-form";
import { changeSearch, useSearch } from "@/screens/travel/travel-store";

const change = (changes) => changeSearch("hotel", changes);

export function HotelSearchScreen() {
  const { t } = useTranslation("hotels");
  const search = useSearch("hotel");
  const nights = daysBetween(search.checkIn, search.checkOut);
  const changeRooms = (rooms) =>
    change({ rooms, guests: Math.min(Math.max(search.guests, rooms), rooms * limits.guestsPerRoom) });

  return (
    <SearchForm search={search}>
      {(errors) => (
        <>
          <Card>
            <LocationField search={search} field="city" error={errors.city} />
          </Card>
          <Row wrap style={styles.dates}>
            <DayField
              label={t("search.checkIn")}
              value={search.checkIn}
              onChange={(checkIn) => change({ checkIn, checkOut: addDays(checkIn, nights) })}
              style={styles.date}
            />
            <DayField
              label={t("search.checkOut")}
              hint={t("nights", { count: nights })}
              error={errors.checkOut}
              value={search.checkOut}
              min={addDays(search.checkIn, 1)}
              max={addDays(search.checkIn, limits.nights)}
              onChange={(checkOut) => change({ checkIn: search.checkIn, checkOut })}
              style={styles.date}
            />
          </Row>
          <Card>
            <Stepper
              label={t("search.rooms")}
              value={search.rooms}
              max={limits.rooms}
              onChange={changeRooms}
            />
            <Divider />
            <Stepper
              label={t("search.guests")}
              hint={t("search.perRoom")}
              value={search.guests}
              min={search.rooms}
              max={search.rooms * limits.guestsPerRoom}
              onChange={(guests) => change({ guests })}
            />
          </Card>
        </>
      )}
    </SearchForm>
  );
}

const styles = StyleSheet.create({
  dates: { alignItems: "flex-start" },
  date: { flexGrow: 1, flexBasis: 150 }
});
