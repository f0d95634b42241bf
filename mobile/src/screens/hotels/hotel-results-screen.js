import { Redirect, router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, goBack, Screen, Segmented } from "@/components";
import { modeIcons } from "@/screens/travel/modes";
import { ResultList } from "@/screens/travel/result-list";
import { showError } from "@/services/toasts";
import { HotelCard } from "./hotel-card";
import { useHotels } from "./use-hotels";

const MOST_COMPARED = 3;

const orders = {
  price: (a, b) => a.options[0].price - b.options[0].price,
  rating: (a, b) => (b.rating ?? 0) - (a.rating ?? 0) || b.reviews - a.reviews
};

export function HotelResultsScreen() {
  const { t } = useTranslation("hotels");
  const { search, query, hotels, nights, stay } = useHotels();
  const [order, setOrder] = useState("price");
  const [picked, setPicked] = useState([]);
  if (!query.isEnabled) return <Redirect href="/hotels" />;

  const compared = picked.filter((id) => hotels.some((hotel) => hotel.id === id));

  function toggle(id) {
    if (compared.includes(id)) setPicked(compared.filter((other) => other !== id));
    else if (compared.length < MOST_COMPARED) setPicked([...compared, id]);
    else showError(t("compare.full", { most: MOST_COMPARED }));
  }

  return (
    <Screen
      back
      scroll={false}
      title={t("results.title", { city: search.city.city })}
      subtitle={stay}
      footer={
        compared.length > 0 && (
          <Button
            label={t("compare.open", { count: compared.length })}
            disabled={compared.length < 2}
            onPress={() => router.push({ pathname: "/hotels/compare", params: { ids: compared.join() } })}
          />
        )
      }
    >
      <Segmented
        label={t("travel:results.sort")}
        options={Object.keys(orders).map((value) => ({ value, label: t(`orders.${value}`) }))}
        value={order}
        onChange={setOrder}
      />
      <ResultList
        key={order}
        query={query}
        results={[...hotels].sort(orders[order])}
        renderResult={(hotel) => (
          <HotelCard
            hotel={hotel}
            nights={nights}
            compared={compared.includes(hotel.id)}
            onCompare={() => toggle(hotel.id)}
          />
        )}
        empty={
          <EmptyState
            icon={modeIcons.hotel}
            title={t("travel:modes.hotel.none")}
            text={t("travel:results.noneText")}
            action={{ label: t("travel:results.change"), onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
