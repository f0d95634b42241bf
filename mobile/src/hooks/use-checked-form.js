import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

/** A react-hook-form whose values are cleaned and checked by a zod schema. */
export const useCheckedForm = (schema, defaultValues) =>
  useForm({ resolver: zodResolver(schema), defaultValues });
