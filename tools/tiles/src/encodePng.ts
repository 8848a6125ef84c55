import type { Canvas } from "@napi-rs/canvas";
import sharp from "sharp";
import type { Palette } from "./style";

type Rgb = [red: number, green: number, blue: number];

const CHANNEL_COUNT = 4;
/** Each colour is kept at these opacities over land, which preserves antialiasing. */
const OPACITIES = [0.25, 0.5, 0.75, 1];

function splitChannels(color: number): Rgb {
  return [color >> 16, (color >> 8) & 0xff, color & 0xff];
}

function parseHexColor(color: string): Rgb {
  return splitChannels(Number.parseInt(color.slice(1), 16));
}

function getDistance(left: Rgb, right: Rgb): number {
  return Math.hypot(left[0] - right[0], left[1] - right[1], left[2] - right[2]);
}

function listShades(palette: Palette): Rgb[] {
  const land = parseHexColor(palette.land);
  return Object.values(palette)
    .map(parseHexColor)
    .flatMap((color) =>
      OPACITIES.map((opacity): Rgb => {
        const blendChannel = (index: 0 | 1 | 2): number =>
          Math.round(land[index] + opacity * (color[index] - land[index]));
        return [blendChannel(0), blendChannel(1), blendChannel(2)];
      }),
    );
}

/**
 * Returns an encoder that reduces a canvas to the shades of `palette`. sharp's own quantizer picks
 * colours per image, which shows as a change of tint between adjacent tiles.
 */
export function createPngEncoder(palette: Palette): (canvas: Canvas) => Promise<Buffer> {
  const shades = listShades(palette);
  const shadesByColor = new Map<number, Rgb>();

  function findNearestShade(color: number): Rgb {
    const channels = splitChannels(color);
    const nearestShade = shades.reduce((nearest, shade) =>
      getDistance(shade, channels) < getDistance(nearest, channels) ? shade : nearest,
    );
    shadesByColor.set(color, nearestShade);
    return nearestShade;
  }

  return (canvas) => {
    const pixels = Buffer.from(canvas.data());
    for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
      const color = pixels.readUIntBE(offset, 3);
      const shade = shadesByColor.get(color) ?? findNearestShade(color);
      pixels[offset] = shade[0];
      pixels[offset + 1] = shade[1];
      pixels[offset + 2] = shade[2];
    }
    const { width, height } = canvas;
    return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } })
      .removeAlpha()
      .png({ palette: true, dither: 0, effort: 4, compressionLevel: 9 })
      .toBuffer();
  };
}
