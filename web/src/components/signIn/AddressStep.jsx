import { emailInput, phoneInput } from "@payana/common/inputs.js";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { useApiForm } from "../../hooks/useApiForm.js";
import { Button } from "../ui/Button.jsx";
import { Field } from "../ui/Field.jsx";
import { Form } from "../ui/Form.jsx";

const kinds = {
  phone: { schema: z.object({ phone: phoneInput }), type: "tel" },
  email: { schema: z.object({ email: emailInput }), type: "email" }
};

export function AddressStep({ intro, channel, otherChannel, address, send, onSwitch }) {
  const { t } = useTranslation("ui");
  const { schema, type } = kinds[channel];
  const form = useApiForm({ schema, defaultValues: address, send });

  return (
    <div className="stack tight">
      <Form form={form} action={t("signIn.send")}>
        {intro && <p className="soft">{intro}</p>}
        <Field
          label={t(`signIn.${channel}.label`)}
          type={type}
          autoComplete={type}
          autoFocus
          {...form.field(channel)}
        />
      </Form>
      {otherChannel && (
        <Button variant="quiet" onClick={() => onSwitch(otherChannel)}>
          {t(`signIn.${otherChannel}.use`)}
        </Button>
      )}
    </div>
  );
}
