const CAMERA_TIME = /^(19[7-9]\d|2\d{3})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/;
const OFFSET = /^[+-](0\d|1[0-4]):[0-5]\d$/;

/** How far the zone's clocks are ahead of UTC at an instant. */
const zoneLeadMs = (atMs: number, timeZone: string): number => {
  const [year, month, day, hour, minute, second] = Array<"numeric">(6).fill("numeric");
  const options = { timeZone, hourCycle: "h23", year, month, day, hour, minute, second } as const;
  const shown = new Intl.DateTimeFormat("en-US", options).format(atMs).match(/\d+/g) ?? [];
  const [shownMonth = 1, shownDay = 1, shownYear = 0, ...time] = shown.map(Number);
  return Date.UTC(shownYear, shownMonth - 1, shownDay, ...time) - atMs;
};

/** The instant of an EXIF time such as `2027:05:14 09:30:00`. A camera whose clock was never set gives null. */
export const cameraInstant = (written: string, offset: string | undefined, timeZone: string): string | null => {
  const [, year, month, day, time] = CAMERA_TIME.exec(written) ?? [];
  const wallTime = `${year}-${month}-${day}T${time}`;
  const wallMs = time ? Date.parse(`${wallTime}Z`) : NaN;
  if (Number.isNaN(wallMs)) return null;
  if (offset && OFFSET.test(offset)) return new Date(wallTime + offset).toISOString();
  // The second look is for the hours beside a change to or from summer time.
  return new Date(wallMs - zoneLeadMs(wallMs - zoneLeadMs(wallMs, timeZone), timeZone)).toISOString();
};
