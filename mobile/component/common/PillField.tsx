import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import type { FormFieldProps } from "./formField";
import { PillInput, type PillInputProps } from "./PillInput";

export const PillField = <Values extends FieldValues, Parsed>({
  control,
  name,
  ...input
}: FormFieldProps<Values, Parsed> & PillInputProps): ReactNode => {
  const { field, fieldState } = useController({ control, name });
  return (
    <PillInput
      ref={field.ref}
      value={field.value ?? ""}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...input}
    />
  );
};
