import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { View } from "react-native";
import { ErrorLine } from "./ErrorLine";
import type { FormFieldProps } from "./formField";
import { RadioCards, type RadioOption } from "./RadioCards";

interface RadioFieldProps<Values extends FieldValues, Parsed> extends FormFieldProps<Values, Parsed> {
  options: readonly RadioOption<string | null>[];
}

export const RadioField = <Values extends FieldValues, Parsed>({
  control,
  name,
  ...cards
}: RadioFieldProps<Values, Parsed>): ReactNode => {
  const { field, fieldState } = useController({ control, name });
  return (
    <View className="gap-1">
      <RadioCards {...cards} value={field.value} onChange={field.onChange} />
      <ErrorLine message={fieldState.error?.message} />
    </View>
  );
};
