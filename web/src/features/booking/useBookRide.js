import { pages } from "@payana/common/pages.js";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useLocation } from "wouter";
import { showToast } from "../../components/ui/Toast.jsx";
import { newKey } from "../../services/idempotency.js";
import { queryClient } from "../../services/queryClient.js";
import { rides } from "../../services/rider.js";
import { askForAccount, missingStep, useMe } from "../account/useAccount.js";
import { changeDraft, clearDraft, useDraft } from "./useDraft.js";

// A lapsed session, a rate limit or a server fault says nothing of whether an earlier try went through.
const judgesOrder = ({ status }) => status < 500 && ![401, 429].includes(status);

/** Books the fare that the rider saw, after taking them through sign-in if they need it. */
export function useBookRide(plan, option) {
  const { t } = useTranslation("site");
  const [, navigate] = useLocation();
  const { partySize, riderCar, unanswered } = useDraft();
  const me = useMe();

  const details = plan.kind === "driverHire" ? { partySize: 1, riderCar } : { partySize };
  const wish = JSON.stringify([plan, option?.vehicleClass, details]);

  const booking = useMutation({
    mutationFn: ({ order, key }) => rides.book(order, key),
    onMutate: (attempt) => changeDraft({ unanswered: attempt }),
    onSuccess(ride) {
      queryClient.setQueryData(["bookings", "ride", ride.id], ride);
      navigate(pages.ride.replace(":id", ride.id));
      clearDraft();
      showToast(t("booking.booked"));
    },
    onError(error) {
      if (!judgesOrder(error)) return;
      changeDraft({ unanswered: null });
      // A refusal means that the fare or the account is no longer as shown.
      queryClient.invalidateQueries();
    }
  });

  function book() {
    // A call that got no answer may have booked the ride. Sent again unchanged, it cannot book a second.
    const attempt =
      unanswered?.wish === wish
        ? unanswered
        : { wish, key: newKey(), order: { plan, quote: option.quote, ...details } };
    const request = { forRide: true, onReady: () => booking.mutate(attempt) };
    if (missingStep(me.data, request)) askForAccount(request);
    else request.onReady();
  }

  return {
    book,
    busy: booking.isPending || me.isLoading,
    error: booking.variables?.wish === wish ? booking.error : null
  };
}
