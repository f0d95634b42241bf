import { zodResolver } from "@hookform/resolvers/zod";
import { get, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

/**
 * A form checked by `schema` and sent by `send(values)`. The server's refusal shows under the field
 * that it names, or else as `error`. Give it to `<Form>`, and spread `field(name)` on each field.
 */
export function useApiForm({ schema, defaultValues, send }) {
  const { t, i18n } = useTranslation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { errors, isSubmitting } = form.formState;
  const inWords = (message) => (message && i18n.exists(message) ? t(message) : message);

  function showRefusal({ fields = {}, message }) {
    const named = Object.keys(fields).filter((name) => form.getValues(name) !== undefined);
    for (const name of named) form.setError(name, { message: fields[name] }, { shouldFocus: true });
    if (!named.length) form.setError("root", { message });
  }

  const submit = form.handleSubmit(async (values) => {
    try {
      await send(values);
    } catch (refusal) {
      showRefusal(refusal);
    }
  });

  return {
    ...form,
    submit,
    busy: isSubmitting,
    error: errors.root?.message,
    field: (name) => ({ ...form.register(name), error: inWords(get(errors, name)?.message) })
  };
}
