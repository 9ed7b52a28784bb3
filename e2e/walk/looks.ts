const USUAL = { width: 390, height: 844 };
const SMALL = { width: 320, height: 568 };

const LOOKS = {
  "390": { viewport: USUAL, textScale: 1 },
  "320": { viewport: SMALL, textScale: 1 },
  "390x2": { viewport: USUAL, textScale: 2 },
  "320x2": { viewport: SMALL, textScale: 2 },
};

/** The folder for pictures. Without it, a walk takes none and uses the usual look alone. */
export const PICTURES = process.env.SCREENSHOTS;

const chosen = process.env.LOOKS?.split(",") ?? (PICTURES ? Object.keys(LOOKS) : ["390"]);

export const CHOSEN_LOOKS = chosen.map((name) => {
  if (!(name in LOOKS)) throw new Error(`LOOKS has "${name}", which is none of ${Object.keys(LOOKS).join(", ")}.`);
  return { name, ...LOOKS[name as keyof typeof LOOKS] };
});

export type Look = (typeof CHOSEN_LOOKS)[number];
