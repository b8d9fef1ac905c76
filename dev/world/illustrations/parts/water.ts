import { createArray } from '../../lists';
import { HIGHLIGHT, mixColors, setOpacity, WHITE } from '../colors';
import type { Scene } from '../scene';
import {
  type Box,
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  drawGradientBand,
  drawRect,
  fillPath,
  type Markup,
} from '../svg';

export const WATER_COLORS = {
  sea: ['#1679b8', '#2fb5cf', '#8fe6d8'],
  lagoon: ['#1492c4', '#35d0d2', '#a8f2df'],
  river: ['#6db3d6', '#3d86b8', '#2a6396'],
} as const;

export function drawRipples({ random }: Scene, area: Box, count: number): Markup {
  return createArray(count, () => {
    const length = random.nextFloat(30, 110);
    const x = area.x + random.nextFloat(0, area.width - length);
    return drawRect(x, area.y + random.nextFloat(8, area.height - 8), length, 4, HIGHLIGHT, 2);
  });
}

/** Fills the canvas below `top`, with the sun's reflection at `sunX`. */
export function drawWater(
  scene: Scene,
  colors: readonly string[],
  top: number,
  sunX: number,
): Markup {
  const { random, lighting, tint } = scene;
  const skyAmount = lighting.ambientAmount * 0.7;
  return [
    drawGradientBand(
      top,
      CANVAS_HEIGHT,
      colors.map(color => mixColors(tint(color), lighting.sky[1], skyAmount)),
    ),
    createArray(8, index => {
      const width = random.nextFloat(70, 190) - index * 7;
      const color = setOpacity(lighting.sun, 0.7 - index * 0.07);
      return drawRect(sunX - width / 2, top + 8 + index * 17, width, 6, color, 3);
    }),
    drawRipples(scene, { x: 0, y: top, width: CANVAS_WIDTH, height: CANVAS_HEIGHT - top }, 14),
  ];
}

export function drawSailingBoat({ tint, decor }: Scene): Markup {
  return [
    fillPath('M4-22V-170Q70-100 78-22z', tint(WHITE)),
    fillPath('M-6-22V-146L-66-22z', tint(decor.secondary)),
    fillPath('M-80-14H88L62 12H-58z', tint(decor.primary)),
  ];
}
