import { createArray } from '../../lists';
import { darkenColor, IRON, LAMPLIGHT, mixColors, SHADOW, WHITE } from '../colors';
import type { Scene } from '../scene';
import { drawGlow, drawRect, drawRow, fillPath, type Markup, strokePath } from '../svg';

// Letters are paths, so that the picture needs no font.
const HOTEL_LETTERS =
  'M-58-10v20m0-10h15m0-10v20M-24-10a9 10 0 1 0 .1 0M-7-10h16m-8 0v20M32-10h-13v20h13m-13-10h11M44-10v20h13';

export function pickGlassColor({ random, lighting, tint }: Scene): string {
  return lighting.areLampsOn && random.nextBoolean(0.75)
    ? mixColors(LAMPLIGHT, '#ffb35c', random.nextFloat(0, 0.6))
    : mixColors(tint('#2f4f78'), lighting.sky[1], random.nextFloat(0.15, 0.4));
}

/** Centred on the origin. */
export function drawHotelSign({ lighting, tint, decor }: Scene): Markup {
  return [
    drawRect(-80, -22, 160, 44, darkenColor(tint(decor.primary), 0.35), 6),
    strokePath(HOTEL_LETTERS, lighting.areLampsOn ? LAMPLIGHT : WHITE, 4),
  ];
}

/** Draws a glazed double door in the shape of `outline`, which stands on the origin. */
export function drawDoor(
  { lighting, tint, decor }: Scene,
  outline: string,
  height: number,
): Markup {
  return [
    lighting.areLampsOn && drawGlow(0, -height / 2, height * 1.5, LAMPLIGHT),
    fillPath(outline, lighting.areLampsOn ? LAMPLIGHT : '#f3d9a4'),
    strokePath(`${outline}M0 0v${-height}`, darkenColor(tint(decor.wood), 0.4), 6),
  ];
}

/** Hangs from the origin. */
export function drawAwning({ tint, decor }: Scene, stripeCount: number): Markup {
  return [
    drawRect(-stripeCount * 8, 30, stripeCount * 16, 22, SHADOW),
    drawRow(stripeCount, 18, (x, index) =>
      fillPath(
        `M${x * 0.85 - 8} 0h16L${x + 9} 32a9 9 0 0 1-18 0z`,
        tint(index % 2 === 0 ? decor.primary : WHITE),
      ),
    ),
  ];
}

export function drawRailing(
  { tint }: Scene,
  x: number,
  baseY: number,
  width: number,
  color = IRON,
): Markup {
  const gapCount = Math.round(width / 11);
  const left = x - width / 2;
  const bars = createArray(
    gapCount + 1,
    index => `M${left + (index * width) / gapCount} ${baseY}v-24`,
  );
  return strokePath(
    `M${left} ${baseY - 24}h${width}M${left} ${baseY}h${width}${bars.join('')}`,
    tint(color),
    2.5,
  );
}
