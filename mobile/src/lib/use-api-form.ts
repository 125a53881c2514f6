import { zodResolver } from "@hookform/resolvers/zod";
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";
import { Refusal } from "@wayflag/contract/errors";
import { explain } from "@/lib/api/failures";

interface ApiForm<Typed extends FieldValues, Parsed> extends UseFormReturn<Typed, unknown, Parsed> {
  submit: () => void;
  busy: boolean;
  /** A failure that belongs to no one field. */
  failure: string | undefined;
}

/** A form that checks itself with the contract's schema, and shows the server's refusals inline. */
export function useApiForm<Typed extends FieldValues, Parsed extends FieldValues>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: DefaultValues<Typed>,
  send: (values: Parsed) => Promise<unknown>,
): ApiForm<Typed, Parsed> {
  const form = useForm<Typed, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues });
  const isField = (name: string): name is FieldPath<Typed> => name in defaultValues;

  const submit = form.handleSubmit(async (values) => {
    try {
      await send(values);
    } catch (error) {
      const [field] = Object.keys((error instanceof Refusal && error.fields) || {}).filter(isField);
      form.setError(field ?? "root", { message: explain(error) });
    }
  });
  const { isSubmitting, errors } = form.formState;
  return {
    ...form,
    submit: () => void (isSubmitting || submit()),
    busy: isSubmitting,
    failure: errors.root?.message,
  };
}
