import Mail from "lucide-react-native/icons/mail";
import { useTranslation } from "react-i18next";
import { FormInput, Text } from "@/components";

const marks = { phone: { left: <Text tone="soft">+91</Text> }, email: { icon: Mail } };

export function AddressInput({ request: { kind, form, submit }, ...props }) {
  const { t } = useTranslation("signIn");
  return (
    <FormInput
      key={kind}
      form={form}
      name={kind}
      kind={kind}
      label={t(`${kind}.label`)}
      hint={t(`${kind}.hint`)}
      enterKeyHint="send"
      onSubmitEditing={submit}
      {...marks[kind]}
      {...props}
    />
  );
}
