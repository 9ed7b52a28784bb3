import { zodResolver } from "@hookform/resolvers/zod";
import { profile } from "@passport/core/wire/account";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LeaveQuestion } from "@/component/common/LeaveQuestion";
import { Pill } from "@/component/common/Pill";
import { PillField } from "@/component/common/PillField";
import { useAppDispatch } from "@/store/hooks";
import { updateProfile } from "@/store/profile/profile";

const nameForm = profile.pick({ displayName: true });

interface NameFormProps {
  displayName: string;
}

export const NameForm = ({ displayName }: NameFormProps): ReactNode => {
  const { t } = useTranslation("social");
  const dispatch = useAppDispatch();
  const { control, handleSubmit, reset, setError, formState } = useForm({
    resolver: zodResolver(nameForm),
    values: { displayName },
    // A name that arrives from another phone must not replace one that is being typed.
    resetOptions: { keepDirtyValues: true },
  });
  const { isValid, isSubmitting, dirtyFields } = formState;
  const edited = dirtyFields.displayName === true;

  const save = handleSubmit(async (patch) => {
    const outcome = await dispatch(updateProfile(patch));
    if (outcome.ok) reset(patch, { keepDirtyValues: false });
    else setError("displayName", { message: outcome.message });
  });

  return (
    <View className="gap-2">
      <PillField
        control={control}
        name="displayName"
        label={t("profile.name")}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void save()}
      />
      {edited && (
        <Pill
          small
          kind={isValid ? "primary" : "idle"}
          label={t("profile.saveName")}
          busy={isSubmitting}
          onPress={() => void save()}
        />
      )}
      <LeaveQuestion unsaved={edited} />
    </View>
  );
};
