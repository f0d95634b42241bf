import { formatMoney } from "@payana/common/money.js";
import { limits } from "@payana/common/limits.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/ui/Button.jsx";
import { Field } from "../../components/ui/Field.jsx";
import { changeDraft, useDraft } from "./useDraft.js";

export function PromoField({ fare }) {
  const { t } = useTranslation("site");
  const promoCode = useDraft((draft) => draft.promoCode);
  const [typed, setTyped] = useState(promoCode ?? "");
  const apply = () => changeDraft({ promoCode: typed.trim() || null });

  return (
    <Field
      label={t("booking.promo")}
      autoComplete="off"
      autoCapitalize="characters"
      maxLength={limits.shortCode}
      value={typed}
      error={fare?.promoRefusal?.message}
      hint={fare?.discount > 0 && t("booking.saving", { amount: formatMoney(fare.discount) })}
      after={
        <Button variant="quiet" onClick={apply}>
          {t("booking.apply")}
        </Button>
      }
      onChange={({ target }) => setTyped(target.value)}
      onKeyDown={({ key }) => key === "Enter" && apply()}
      onBlur={apply}
    />
  );
}
