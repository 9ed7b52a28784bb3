type Happening = "signalLost" | "signalBack" | "reload" | "sessionExpires" | "serverCrashes" | "secondPhoneJoins";

/** What is done about one stop. Stops are numbered from Chicago, from 1. */
export interface Call {
  stop: number;
  /** A detour picks the stop from the list, and then stamps it. */
  act: "stamp" | "skip" | "detour";
  photos?: number;
  entry?: boolean;
  /** The second phone stamps the stop too, and adds this many photos. It always has signal when it is used. */
  secondPhonePhotos?: number;
  afterwards?: Happening[];
}

export interface Plan {
  /** In the order driven. The stops before the first are skipped with "Start from here". */
  calls: Call[];
  /** Worked out separately from the calls, as a check on the arithmetic in tally.ts. */
  totals: { stamps: number; badges: number; photos: number; entries: number; miles: string };
  minutesAllowed: number;
}

const ACROSS_KANSAS: Plan = {
  calls: [
    { stop: 32, act: "stamp", photos: 2, afterwards: ["secondPhoneJoins", "signalLost"] },
    { stop: 33, act: "skip" },
    { stop: 34, act: "stamp", photos: 3, entry: true, secondPhonePhotos: 1, afterwards: ["reload"] },
    { stop: 33, act: "detour", afterwards: ["sessionExpires", "serverCrashes", "signalBack"] },
    { stop: 35, act: "stamp" },
  ],
  totals: { stamps: 4, badges: 3, photos: 6, entries: 1, miles: "8.1" },
  minutesAllowed: 3,
};

const EVENTS_OF_THE_WHOLE_TRIP: Record<number, Partial<Call>> = {
  6: { afterwards: ["reload"] },
  // The Ozarks and Kansas.
  24: { afterwards: ["signalLost"] },
  30: { afterwards: ["reload"] },
  37: { afterwards: ["signalBack", "reload"] },
  45: { afterwards: ["secondPhoneJoins"] },
  // Western Oklahoma and the Panhandle.
  55: { afterwards: ["signalLost"] },
  61: { secondPhonePhotos: 7 },
  66: { afterwards: ["reload", "sessionExpires"] },
  72: { afterwards: ["signalBack"] },
  // From the Arizona line to the far side of the Mojave.
  81: { afterwards: ["signalLost"] },
  92: { afterwards: ["reload"] },
  97: { secondPhonePhotos: 5 },
  100: { afterwards: ["signalBack", "serverCrashes"] },
  ...Object.fromEntries([19, 39, 54, 86].map((stop) => [stop, { act: "skip" }])),
};

// Photos at the odd stops and entries at the even ones. Batches in a row differ in size, so that their notices do too.
const photoStops = Array.from({ length: 51 }, (_, index) => 2 * index + 1).filter((stop) => ![19, 39].includes(stop));
const photosAt = (stop: number) => {
  const turn = photoStops.indexOf(stop);
  return turn < 0 ? 0 : [12, 8, 16][turn % 3];
};

const everyStop = Array.from({ length: 107 }, (_, index): Call => {
  const stop = index + 1;
  const entry = stop % 2 === 0 && stop <= 104 && ![54, 86].includes(stop);
  return { stop, act: "stamp", photos: photosAt(stop), entry, ...EVENTS_OF_THE_WHOLE_TRIP[stop] };
});

const WHOLE_TRIP: Plan = {
  // Meteor Crater is skipped, and then gone back for from Two Guns.
  calls: [...everyStop.slice(0, 87), { stop: 86, act: "detour" }, ...everyStop.slice(87)],
  totals: { stamps: 104, badges: 13, photos: 600, entries: 50, miles: "2,285" },
  minutesAllowed: 30,
};

export const PLAN = process.env.REHEARSAL === "full" ? WHOLE_TRIP : ACROSS_KANSAS;
