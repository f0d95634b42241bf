import { pages } from "@payana/common/pages.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "wouter";
import { Button } from "../../components/ui/Button.jsx";
import { ConfirmDialog } from "../../components/ui/ConfirmDialog.jsx";
import { rides } from "../../services/rider.js";
import { draftFromRide } from "../booking/useDraft.js";
import { refreshBookings } from "./useBookings.js";

export function CancelRide({ ride }) {
  const { t } = useTranslation("myBookings");
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="secondary" tone="danger" onClick={() => setAsking(true)}>
        {t("cancel.action")}
      </Button>
      {asking && (
        <ConfirmDialog
          title={t("cancel.title")}
          confirmLabel={t("cancel.confirm")}
          keepLabel={t("cancel.keep")}
          onConfirm={() => rides.cancel(ride.id).then(refreshBookings)}
          onClose={() => setAsking(false)}
        >
          {t("cancel.text")}
        </ConfirmDialog>
      )}
    </>
  );
}

export function BookAgain({ ride }) {
  const { t } = useTranslation("myBookings");
  return (
    <Button as={Link} href={pages.book} onClick={() => draftFromRide(ride)}>
      {t("detail.again")}
    </Button>
  );
}
