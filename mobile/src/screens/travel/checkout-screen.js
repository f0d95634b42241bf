import { formatMoney } from "@payana/common/money.js";
import { travellerInput } from "@payana/common/travelInputs.js";
import { Redirect, router } from "expo-router";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { Button, ConfirmDialog, Screen } from "@/components";
import { useAction } from "@/hooks/use-action";
import { useCheckedForm } from "@/hooks/use-checked-form";
import { useOnline } from "@/hooks/use-online";
import { refreshTopic } from "@/services/query-client";
import { hideToast, showError } from "@/services/toasts";
import { useUser } from "@/state/session";
import { ItineraryCard } from "./itinerary-card";
import { IconLine } from "./lines";
import { searchPath } from "./modes";
import { CancellationTerms, OptionChoice } from "./option-choice";
import { rememberBooking, travel } from "./travel-queries";
import { useTravel } from "./travel-store";
import { TravellerFields } from "./traveller-fields";

/** What is typed outlives the screen, so that choosing another flight does not mean typing it again. */
function useTravellersForm(mode, count) {
  const { name } = useUser();
  const travellers = Array.from({ length: count }, (_, index) => ({
    name: index ? "" : name,
    age: "",
    gender: "",
    ...useTravel.getState().travellers[index]
  }));
  const form = useCheckedForm(z.object({ travellers: z.array(travellerInput(mode)) }), { travellers });
  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => useTravel.setState(values) }),
    [form]
  );
  return form;
}

function showOutcome(booking) {
  const path = `/travel/booking/${booking.id}`;
  rememberBooking(booking);
  hideToast();
  // After a refusal, Back leads to the other choices.
  if (booking.status === "failed") return router.replace(path);
  router.dismissAll();
  router.push(path);
}

function Checkout({ choice }) {
  const { mode, result, party, rooms } = choice;
  const { t } = useTranslation("travel");
  const online = useOnline();
  const form = useTravellersForm(mode, rooms ?? party);
  const [option, setOption] = useState(choice.option);
  const [rise, setRise] = useState(null);

  const book = useAction({
    run: travel.book,
    form,
    refresh: ["bookings"],
    onSuccess: showOutcome,
    onError({ code, message, details }, { travellers }) {
      if (code === "priceRose")
        setRise({ message, price: details.price, order: { quote: details.quote, travellers } });
      if (code === "offerGone") {
        refreshTopic("travelResults");
        router.dismissTo(`${searchPath(mode)}/results`);
      }
      return code === "priceRose";
    }
  });

  const confirm = form.handleSubmit(
    ({ travellers }) => book.start({ quote: option.quote, travellers }),
    () => showError(t("checkout.incomplete"))
  );

  function acceptRise() {
    setRise(null);
    book.start(rise.order);
  }

  return (
    <Screen
      back
      title={t(mode === "hotel" ? "checkout.guestsTitle" : "checkout.passengersTitle")}
      footer={
        <Button
          label={
            book.isPending
              ? t("checkout.confirming")
              : t("checkout.confirm", { price: formatMoney(option.price) })
          }
          busy={book.isPending}
          disabled={!online}
          onPress={confirm}
        />
      }
    >
      <ItineraryCard {...choice} option={option} />
      {mode === "hotel" ? (
        <CancellationTerms option={option} />
      ) : (
        <OptionChoice
          title={t("checkout.fare")}
          options={result.options}
          value={option}
          onChange={setOption}
        />
      )}
      {form.getValues("travellers").map((_, index) => (
        <TravellerFields key={index} form={form} mode={mode} index={index} />
      ))}
      <IconLine
        icon={ShieldCheck}
        tone="success"
        text={t("checkout.seller", { partner: result.partnerName })}
      />
      {rise && (
        <ConfirmDialog
          title={t("checkout.priceRose")}
          text={rise.message}
          confirmLabel={t("checkout.acceptPrice", { price: formatMoney(rise.price) })}
          onConfirm={acceptRise}
          onClose={() => setRise(null)}
        />
      )}
    </Screen>
  );
}

export function CheckoutScreen() {
  const [{ choice }] = useState(useTravel.getState);
  return choice ? <Checkout choice={choice} /> : <Redirect href="/" />;
}
