import type { ReactNode } from "react";
import { View } from "react-native";
import type { IconName } from "./Icon";
import { IconDisc } from "./IconDisc";
import { Ornament } from "./Ornament";
import { Text } from "./Text";

export interface RowLabelProps {
  icon: IconName;
  label: string;
  detail?: string;
  danger?: boolean;
}

export const RowLabel = ({ icon, label, detail, danger }: RowLabelProps): ReactNode => (
  <View className="min-h-14 flex-1 flex-row items-center gap-3 py-1.5">
    <Ornament>
      <IconDisc icon={icon} size={40} fill={danger ? "dangerFaint" : "fill"} color={danger ? "danger" : "title"} />
    </Ornament>
    <View className="flex-1">
      <Text variant="strong" color={danger ? "danger" : "title"}>
        {label}
      </Text>
      {detail ? <Text variant="detail">{detail}</Text> : null}
    </View>
  </View>
);
