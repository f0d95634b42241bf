import { formatMoney } from "@payana/common/money.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmDialog, Divider } from "@/components";
import { useAction } from "@/hooks/use-action";
import { useOnline } from "@/hooks/use-online";
import { ValueLine } from "./lines";
import { rememberBooking, travel } from "./travel-queries";

/** Asks the partner for the refund, and cancels only once the rider has seen it. */
export function CancelBooking({ booking: { id, price, status, summary } }) {
  const { t } = useTranslation("travel");
  const online = useOnline();
  const [terms, setTerms] = useState(null);
  const askTerms = useAction({ run: () => travel.cancellation(id), onSuccess: (answer) => setTerms(answer) });
  const cancel = useAction({
    run: (refund) => travel.cancel(id, refund),
    refresh: ["bookings"],
    onSuccess(booking) {
      setTerms(null);
      rememberBooking(booking);
    },
    onError({ code, details }) {
      if (code === "refundFell") setTerms(details);
    }
  });
  const unpaid = status === "pending" && !terms?.refund;

  return (
    <>
      <Button
        variant="text"
        tone="danger"
        label={t("cancel.action")}
        busy={askTerms.isPending}
        disabled={!online}
        onPress={askTerms.start}
      />
      {terms && (
        <ConfirmDialog
          danger
          title={t("cancel.title")}
          text={t(unpaid ? "cancel.unconfirmed" : "cancel.text", { partner: summary.partnerName })}
          confirmLabel={t("cancel.confirm")}
          cancelLabel={t("cancel.keep")}
          busy={cancel.isPending}
          onConfirm={() => cancel.start(terms.refund)}
          onClose={() => setTerms(null)}
        >
          {!unpaid && (
            <>
              <ValueLine label={t("booking.total")} value={formatMoney(price)} />
              <ValueLine label={t("cancel.fee")} value={formatMoney(Math.min(0, terms.refund - price))} />
              <Divider />
              <ValueLine
                label={t("cancel.refund")}
                value={formatMoney(terms.refund)}
                tone={terms.refund ? "success" : "danger"}
              />
            </>
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
