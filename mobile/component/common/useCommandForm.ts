import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type Control, type DefaultValues, type FieldValues } from "react-hook-form";
import type { z } from "zod";
import { useAppDispatch } from "@/store/hooks";
import type { Outcome } from "@/store/outcome";
import type { AppThunk } from "@/store/store";

interface CommandForm<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  submit: () => void;
  /** For the submit pill. */
  busy: boolean;
  /** Why the command failed. Each field shows its own errors. */
  failure: string | undefined;
}

/** A form that checks its values with the server's schema and hands them to a command. */
export const useCommandForm = <Values extends FieldValues, Parsed extends FieldValues>(
  schema: z.ZodType<Parsed, Values>,
  defaultValues: DefaultValues<Values>,
  command: (parsed: Parsed) => AppThunk<Promise<Outcome>>,
  onDone?: (parsed: Parsed) => void,
): CommandForm<Values, Parsed> => {
  const dispatch = useAppDispatch();
  const { control, handleSubmit, setError, formState } = useForm({ resolver: zodResolver(schema), defaultValues });
  const send = handleSubmit(async (parsed) => {
    const outcome = await dispatch(command(parsed));
    if (outcome.ok) onDone?.(parsed);
    else setError("root", { message: outcome.message });
  });
  const busy = formState.isSubmitting;
  return { control, busy, submit: () => void (busy || send()), failure: formState.errors.root?.message };
};
