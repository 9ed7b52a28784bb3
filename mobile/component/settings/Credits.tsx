import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/component/common/Screen";
import { Section } from "@/component/common/Section";
import { Text } from "@/component/common/Text";

export const Credits = (): ReactNode => {
  const { t } = useTranslation("settings");
  return (
    <Screen title={t("credits.title")}>
      {t("credits.sections", { returnObjects: true }).map(({ title, lines }) => (
        <Section key={title} title={title}>
          {lines.map((line) => (
            <Text key={line}>{line}</Text>
          ))}
        </Section>
      ))}
      <Text variant="detail">{t("credits.caution")}</Text>
    </Screen>
  );
};
