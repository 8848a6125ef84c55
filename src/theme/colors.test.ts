import { THEMES } from "./ThemeProvider";
import { TONES } from "./tones";

const STRONGEST_GRADIENT_COLORS = { light: "#F2DACA", dark: "#462A0C" };
const BASE_BACKGROUNDS = ["background", "gradient", "surface", "surfaceMuted", "surfaceRaised"];

const TEXT_PAIRS = [
  ...BASE_BACKGROUNDS.flatMap((background) => [
    ["textPrimary", background],
    ["textSecondary", background],
  ]),
  ...Object.values(TONES).flatMap(({ text, tint, fill, onFill }) => [
    ...BASE_BACKGROUNDS.map((background) => [text, background]),
    [text, tint],
    ["textPrimary", tint],
    ["textSecondary", tint],
    [onFill, fill],
  ]),
  ["onPrimary", "primary"],
  ["tabBarInactive", "tabBar"],
  ["tabBarActive", "tabBarIndicator"],
];

const OUTLINE_PAIRS = [
  ["borderStrong", "surfaceMuted"],
  ["borderStrong", "surface"],
  ["accentStroke", "surfaceMuted"],
  ["accentStroke", "surface"],
];

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function getLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), "hex")]
    .map((byte) => byte / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(["light", "dark"])("%s colors", (colorScheme) => {
  const colors = {
    ...THEMES[colorScheme].colors,
    gradient: STRONGEST_GRADIENT_COLORS[colorScheme],
  };

  function findFailingPairs(pairs, minimumRatio) {
    return pairs.filter(
      ([foreground, background]) =>
        getContrastRatio(colors[foreground], colors[background]) < minimumRatio,
    );
  }

  test("text has a contrast of at least 4.5:1 on each of its backgrounds", () => {
    expect(findFailingPairs(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test("input outlines have a contrast of at least 3:1", () => {
    expect(findFailingPairs(OUTLINE_PAIRS, 3)).toEqual([]);
  });
});
