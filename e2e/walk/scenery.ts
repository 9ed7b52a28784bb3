import sharp from "sharp";

const LIGHTS = [
  { sky: ["#3F8FD6", "#D8EEF8"], sun: "#FFFBE0", far: "#C98B66", near: "#A85A38", land: "#DDB271" },
  { sky: ["#5B3B8C", "#FFB35C"], sun: "#FFE9A8", far: "#A1486A", near: "#5E2B4F", land: "#7C4152" },
  { sky: ["#69B5E8", "#F1F7E4"], sun: "#FFFFFF", far: "#8DB88A", near: "#4F8A56", land: "#A9C25D" },
  { sky: ["#0B1437", "#35528F"], sun: "#F2F2E6", far: "#22315E", near: "#141D3D", land: "#1D2648" },
  { sky: ["#F08A6C", "#FFE7B3"], sun: "#FFFDF2", far: "#D9976B", near: "#B4653F", land: "#E3B873" },
];

export const SCENE_SIZE = { width: 800, height: 600 };

/** A road to the horizon as a JPEG, with another light and other hills for each number. */
export const scenery = (number: number) => {
  const { sky, sun, far, near, land } = LIGHTS[number % LIGHTS.length]!;
  const bend = 300 + ((number * 83) % 200);
  const ridge = (height: number, phase: number) =>
    Array.from({ length: 17 }, (_, step) => {
      const rise = Math.min(1, Math.abs(Math.sin(step * 0.45 + phase) + Math.sin(step * 1.1 + phase * 2) / 2));
      return `L${step * 50} ${370 - height * rise}`;
    }).join("");
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_SIZE.width}" height="${SCENE_SIZE.height}">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/></linearGradient>
    <path d="M0 0H800V370H0Z" fill="url(#sky)"/>
    <circle cx="${200 + ((number * 157) % 400)}" cy="${130 + ((number * 47) % 110)}" r="46" fill="${sun}"/>
    <path d="M0 370${ridge(120, number)}V370Z" fill="${far}"/>
    <path d="M0 370${ridge(55, number + 2)}V370Z" fill="${near}"/>
    <path d="M0 369H800V600H0Z" fill="${land}"/>
    <path d="M${bend - 6} 369h12L660 600H140Z" fill="#33343B"/>
    <path d="M400 600L${bend} 372" stroke="#F7CA21" stroke-width="6" stroke-dasharray="38 24"/>
  </svg>`;
  return sharp(Buffer.from(drawing)).jpeg().toBuffer();
};
