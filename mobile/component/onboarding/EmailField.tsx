import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { FormFieldProps } from "@/component/common/formField";
import { PillField } from "@/component/common/PillField";

interface EmailFieldProps<Values extends FieldValues, Parsed> extends Omit<FormFieldProps<Values, Parsed>, "label"> {
  onSubmitEditing: () => void;
}

export const EmailField = <Values extends FieldValues, Parsed>(field: EmailFieldProps<Values, Parsed>): ReactNode => {
  const { t } = useTranslation("onboarding");
  return (
    <PillField
      onSheet
      icon="email-outline"
      label={t("email")}
      placeholder={t("emailExample")}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
    />
  );
};
