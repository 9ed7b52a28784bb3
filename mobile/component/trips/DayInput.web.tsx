import type { ReactNode } from "react";
import type { DayInputProps } from "./dayInputProps";

export const DayInput = ({ label, value, onChange }: DayInputProps): ReactNode => (
  <input
    type="date"
    aria-label={label}
    max="9999-12-31"
    value={value ?? ""}
    onChange={({ target }) => onChange(target.value || null)}
    className="min-h-[52px] rounded-full bg-fill px-4 font-regular text-base text-title"
  />
);
