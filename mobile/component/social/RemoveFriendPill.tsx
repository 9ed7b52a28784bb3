import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorLine } from "@/component/common/ErrorLine";
import { Pill } from "@/component/common/Pill";
import { Question } from "@/component/common/Question";
import { removeFriend } from "@/services/social/socialApi";
import { useFriendAction } from "@/store/social/useFriendAction";

interface RemoveFriendPillProps {
  userId: string;
  onRemoved: () => void;
}

export const RemoveFriendPill = ({ userId, onRemoved }: RemoveFriendPillProps): ReactNode => {
  const { t } = useTranslation("social");
  const [asking, setAsking] = useState(false);
  const { running, problem, run } = useFriendAction(() => {
    setAsking(false);
    onRemoved();
  });
  return (
    <>
      <Pill small kind="outline" label={t("friends.remove.label")} onPress={() => setAsking(true)} />
      <Question
        danger
        visible={asking}
        title={t("friends.remove.title")}
        message={t("friends.remove.message")}
        confirmLabel={t("friends.remove.confirm")}
        busy={running !== null}
        onConfirm={() => void run("remove", removeFriend(userId))}
        onCancel={() => setAsking(false)}
      >
        <ErrorLine message={problem} />
      </Question>
    </>
  );
};
