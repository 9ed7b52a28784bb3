import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, Pressable, View } from "react-native";
import { Icon } from "@/component/common/Icon";
import { IconButton } from "@/component/common/IconButton";
import { Text } from "@/component/common/Text";
import { colors } from "@/theme/tokens";
import { dayText } from "@/utils/dayText";
import type { DayInputProps } from "./dayInputProps";

const dayOf = (date: Date): string => formatISO(date, { representation: "date" });

export const DayInput = ({ label, value, onChange }: DayInputProps): ReactNode => {
  const { t } = useTranslation("trips");
  const [picking, setPicking] = useState(false);
  const shown = value ? dayText(value) : t("setup.chooseDate");

  const choose = (day: string | null): void => {
    setPicking(false);
    onChange(day);
  };
  const calendar = {
    mode: "date",
    value: value ? parseISO(value) : new Date(),
    onValueChange: (_event: unknown, date: Date) => choose(dayOf(date)),
  } as const;

  const togglePicker = (): void => {
    Keyboard.dismiss();
    // As a component, Android's dialog would jump back to `value` at each render of the form.
    if (Platform.OS === "android") return DateTimePickerAndroid.open(calendar);
    // iOS's calendar opens on today and reports only a change, so today could otherwise never be chosen.
    if (!picking && !value) onChange(dayOf(new Date()));
    setPicking(!picking);
  };

  return (
    <>
      <View className="flex-row items-center rounded-full bg-fill pr-1">
        <Pressable
          role="button"
          aria-label={`${label}: ${shown}`}
          onPress={togglePicker}
          className="min-h-[52px] flex-1 flex-row items-center gap-2 px-4 active:opacity-60"
        >
          <Icon name="calendar-blank-outline" size={22} />
          <Text color={value ? "title" : "label"} className="shrink">
            {shown}
          </Text>
        </Pressable>
        {value && <IconButton icon="close" label={t("setup.clearDate")} fill="fill" onPress={() => choose(null)} />}
      </View>
      {picking && <DateTimePicker {...calendar} display="inline" accentColor={colors.title} />}
    </>
  );
};
