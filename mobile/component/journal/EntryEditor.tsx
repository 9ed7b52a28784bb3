import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/routes";
import { Notice } from "@/component/common/Notice";
import { Screen } from "@/component/common/Screen";
import { useAppDispatch } from "@/store/hooks";
import { draftKey } from "@/store/journal/drafts";
import { editorStart } from "@/store/journal/journalCommands";
import { EntryForm } from "./EntryForm";

export const EntryEditor = ({ route: { params: opening }, navigation }: ScreenProps<"EntryEditor">): ReactNode => {
  const { t } = useTranslation("journal");
  const dispatch = useAppDispatch();
  const start = useMemo(() => dispatch(editorStart(opening)), [dispatch, opening]);
  if (start) return <EntryForm key={draftKey(opening)} start={start} />;
  return (
    <Screen title={t("title")}>
      {opening.entryId ? (
        <Notice icon="notebook-remove-outline" title={t("editor.gone.title")} message={t("editor.gone.message")} />
      ) : (
        <Notice
          icon="map-marker-path"
          title={t("editor.noTrip.title")}
          message={t("editor.noTrip.message")}
          action={{ label: t("editor.noTrip.action"), onPress: () => navigation.replace("TripSetup") }}
        />
      )}
    </Screen>
  );
};
