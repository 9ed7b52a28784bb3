import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/component/common/Section";
import { useAppSelector } from "@/store/hooks";
import { selectDrafts, selectEntries } from "@/store/journal/journalSelectors";
import { DraftRows } from "./DraftRows";
import { EntryRow } from "./EntryRow";

interface StopEntriesProps {
  stopId: string;
}

export const StopEntries = ({ stopId }: StopEntriesProps): ReactNode => {
  const { t } = useTranslation("journal");
  const entries = useAppSelector(selectEntries).filter((entry) => entry.stopId === stopId);
  const drafts = useAppSelector(selectDrafts).filter(({ values }) => values.stopId === stopId);
  if (entries.length + drafts.length === 0) return null;
  return (
    <Section title={t("title")}>
      <DraftRows drafts={drafts} />
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
    </Section>
  );
};
