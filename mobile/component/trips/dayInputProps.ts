export interface DayInputProps {
  label: string;
  /** A calendar day, such as 2027-05-14. */
  value: string | null;
  onChange: (day: string | null) => void;
}
