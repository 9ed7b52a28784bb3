import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Marker } from "react-native-maps";
import { TOUCH_TARGET } from "@/theme/tokens";
import type { CanvasProps } from "./canvasProps";
import { HereDot } from "./HereDot";
import { PinFace, pinFoot, pinLabel } from "./PinFace";
import { latLng } from "./region";

const HEADING_STEP = 15;

type MarkersProps = Pick<CanvasProps, "groups" | "here" | "onPressGroup">;

/** The pins and the dot on the platform's map. A marker is drawn once, so its key changes with whatever it shows. */
export const Markers = ({ groups, here, onPressGroup }: MarkersProps): ReactElement => {
  const { t } = useTranslation("map");
  const heading = here?.heading == null ? null : Math.round(here.heading / HEADING_STEP) * HEADING_STEP;
  return (
    <>
      {groups.map((group, index) => (
        <Marker
          key={group.key}
          coordinate={latLng(group.position)}
          anchor={{ x: 0.5, y: pinFoot(group) }}
          centerOffset={{ x: 0, y: (0.5 - pinFoot(group)) * TOUCH_TARGET }}
          zIndex={index}
          tracksViewChanges={false}
          accessibilityLabel={pinLabel(group, t)}
          onPress={() => onPressGroup(group)}
        >
          <PinFace group={group} />
        </Marker>
      ))}
      {here && (
        <Marker
          key={`here ${heading}`}
          coordinate={latLng(here)}
          anchor={{ x: 0.5, y: 0.5 }}
          zIndex={groups.length}
          tracksViewChanges={false}
          accessibilityLabel={t("here")}
        >
          <HereDot heading={heading} />
        </Marker>
      )}
    </>
  );
};
