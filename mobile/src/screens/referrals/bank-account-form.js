import { plainDigits } from "@payana/common/inputs.js";
import { bankAccountInput } from "@payana/common/referrals.js";
import Info from "lucide-react-native/icons/info";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { Banner, Button, DiscardGuard, FormInput, Screen } from "@/components";
import { useCheckedForm } from "@/hooks/use-checked-form";
import { useUser } from "@/state/session";
import { useSaveBankAccount } from "./use-royalties";

const schema = bankAccountInput
  .extend({ numberAgain: z.string().overwrite(plainDigits) })
  .refine(({ accountNumber, numberAgain }) => accountNumber === numberAgain, {
    path: ["numberAgain"],
    error: "referrals:bank.mismatch"
  });

/** `account` is the one to replace, if there is one. */
export function BankAccountForm({ account, onSaved }) {
  const { t } = useTranslation("referrals");
  const user = useUser();
  const form = useCheckedForm(schema, {
    holderName: account?.holderName ?? user.name,
    accountNumber: "",
    numberAgain: "",
    bankCode: account?.bankCode ?? ""
  });
  const save = useSaveBankAccount({ form, onSaved });
  const submit = form.handleSubmit(save.start);
  const field = (name, next) => ({
    form,
    name,
    label: t(`bank.${name}`),
    enterKeyHint: next ? "next" : "done",
    onSubmitEditing: next ? () => form.setFocus(next) : submit
  });

  return (
    <Screen
      back
      title={t("bank.title")}
      footer={<Button label={t("common:save")} busy={save.isPending} onPress={submit} />}
    >
      {account?.verified && <Banner icon={Info} text={t("bank.editNote")} />}
      <FormInput {...field("holderName", "accountNumber")} kind="name" hint={t("bank.holderHint")} />
      <FormInput {...field("accountNumber", "numberAgain")} kind="digits" />
      <FormInput {...field("numberAgain", "bankCode")} kind="digits" />
      <FormInput {...field("bankCode")} kind="code" hint={t("bank.codeHint")} />
      <DiscardGuard when={form.formState.isDirty} />
    </Screen>
  );
}
