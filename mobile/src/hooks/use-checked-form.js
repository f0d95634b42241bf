import { get, set, useForm } from "react-hook-form";

// Under Metro, @hookform/resolvers brings a second copy of react-hook-form into the bundle.
const checkWith = (schema) => (values) => {
  const { data = {}, error } = schema.safeParse(values);
  const errors = {};
  for (const { code, message, path } of error?.issues ?? []) {
    const name = path.join(".") || "form";
    if (!get(errors, name)) set(errors, name, { type: code, message });
  }
  return { values: data, errors };
};

/** A react-hook-form whose values are cleaned and checked by a zod schema. */
export const useCheckedForm = (schema, defaultValues) =>
  useForm({ resolver: checkWith(schema), defaultValues });
