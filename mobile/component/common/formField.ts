import type { Control, FieldPath, FieldValues } from "react-hook-form";

/** What ties a field to its react-hook-form form. */
export interface FormFieldProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
}
