import { shortCodeInput } from "@payana/common/inputs.js";
import Tag from "lucide-react-native/icons/tag";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { Button, Chip, FormInput, Sheet } from "@/components";
import { useCheckedForm } from "@/hooks/use-checked-form";

const promoForm = z.object({ code: shortCodeInput });

export function PromoChip({ form: { plan, estimate, ask }, plain }) {
  const { t } = useTranslation("booking");
  return (
    <Chip
      icon={!plain && Tag}
      label={plan.promoCode ?? t("promo.short")}
      aria-label={[t("promo.label"), plan.promoCode].filter(Boolean).join(": ")}
      selected={estimate.data?.options.some(({ discount }) => discount > 0)}
      onPress={() => ask("promoCode")}
    />
  );
}

export function PromoSheet({ value, onChange, onClose }) {
  const { t } = useTranslation("booking");
  const form = useCheckedForm(promoForm, { code: value ?? "" });
  const apply = form.handleSubmit(({ code }) => onChange(code));

  return (
    <Sheet
      title={t("promo.title")}
      onClose={onClose}
      footer={
        <>
          <Button label={t("promo.apply")} onPress={apply} />
          {value && <Button variant="text" label={t("promo.remove")} onPress={() => onChange(null)} />}
        </>
      }
    >
      <FormInput
        autoFocus
        form={form}
        name="code"
        kind="code"
        label={t("promo.label")}
        onSubmitEditing={() => apply()}
      />
    </Sheet>
  );
}
