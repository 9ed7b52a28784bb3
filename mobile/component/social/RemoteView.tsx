import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { InPlaceOfList } from "@/component/common/InPlaceOfList";
import { Loading } from "@/component/common/Loading";
import { Notice } from "@/component/common/Notice";
import { useAppSelector } from "@/store/hooks";
import type { Remote } from "@/store/social/useRemote";
import { selectOnline } from "@/store/sync/phoneSlice";

interface RemoteViewProps<Data> {
  remote: Remote<Data>;
  children: (data: Data) => ReactNode;
}

/** The answer, or the offline, loading or error page in its place. Goes in a `Screen` that has `scroll={false}`. */
export const RemoteView = <Data,>({ remote: { outcome, reload }, children }: RemoteViewProps<Data>): ReactNode => {
  const { t } = useTranslation(["social", "common"]);
  const online = useAppSelector(selectOnline);
  const [retrying, setRetrying] = useState(false);

  const retry = async (): Promise<void> => {
    setRetrying(true);
    await reload();
    setRetrying(false);
  };

  if (outcome?.ok) return children(outcome.data);
  return (
    <InPlaceOfList>
      {!online ? (
        <Notice icon="wifi-off" title={t("offline.title")} message={t("offline.message")} />
      ) : !outcome ? (
        <Loading />
      ) : (
        <Notice
          icon="alert-circle-outline"
          title={t("failed")}
          message={outcome.message}
          action={{ label: t("common:retry"), busy: retrying, onPress: () => void retry() }}
        />
      )}
    </InPlaceOfList>
  );
};
