import { contactForm } from "@payana/common/support.js";
import BookUser from "lucide-react-native/icons/book-user";
import { useTranslation } from "react-i18next";
import { Button, FormInput, Sheet } from "@/components";
import { useParts } from "@/device/parts";
import { useAction } from "@/hooks/use-action";
import { useCheckedForm } from "@/hooks/use-checked-form";
import { showError } from "@/services/toasts";
import { safety } from "./safety-queries";

/** Stays mounted while closed, so that what was typed is still there when it opens again. */
export function ContactForm({ open, onClose }) {
  const { t } = useTranslation("safety");
  const { pickContact } = useParts();
  const form = useCheckedForm(contactForm, { name: "", phone: "" });
  const add = useAction({
    run: safety.addContact,
    form,
    refresh: ["contacts"],
    onSuccess() {
      form.reset();
      onClose();
    }
  });

  async function pick() {
    const picked = await pickContact().catch(() => ({ denied: true }));
    if (picked?.denied) showError(t("contacts.denied"));
    else if (picked) form.reset(picked, { keepDefaultValues: true });
  }

  return (
    <Sheet
      open={open}
      title={t("contacts.add")}
      onClose={onClose}
      footer={<Button label={t("common:save")} busy={add.isPending} onPress={form.handleSubmit(add.start)} />}
    >
      <Button variant="secondary" icon={BookUser} label={t("contacts.pick")} onPress={pick} />
      <FormInput form={form} name="name" kind="name" autoComplete="off" label={t("contacts.name")} />
      <FormInput form={form} name="phone" kind="phone" autoComplete="off" label={t("contacts.phone")} />
    </Sheet>
  );
}
