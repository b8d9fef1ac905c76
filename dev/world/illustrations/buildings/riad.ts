import { createArray } from '../../lists';
import { BRASS, darkenColor, lightenColor, mixColors, SHADOW, WHITE } from '../colors';
import type { Scene } from '../scene';
import {
  addMirrorImage,
  drawRect,
  drawRow,
  fillPath,
  type Markup,
  strokePath,
  tracePointedArch,
  transformMarkup,
} from '../svg';
import { drawDoor, drawHotelSign, pickGlassColor } from './elements';

const FLOOR_HEIGHT = 124;

function drawDome({ tint }: Scene, color: string): Markup {
  return [
    strokePath('M0-150v-30', tint(BRASS), 5),
    fillPath('M-84 0C-124-84-30-110 0-156C30-110 124-84 84 0z', color),
    fillPath('M40 0C70-70 16-110 0-156C30-110 124-84 84 0z', SHADOW),
  ];
}

function drawCrenellatedWall(
  { tint, decor }: Scene,
  width: number,
  height: number,
  color: string,
): Markup {
  const merlonCount = Math.floor(width / 30);
  return [
    drawRect(-width / 2, -height, width, height, color),
    drawRect(-width / 2, -height + 12, width, 22, tint(decor.primary)),
    drawRow(merlonCount, width / merlonCount, x => [
      fillPath(`M${x - 11} ${-height + 1}v-10l11-12l11 12v10z`, color),
      fillPath(`M${x} ${-height + 15}l8 8l-8 8l-8-8z`, tint(WHITE)),
    ]),
  ];
}

export function drawRiad(scene: Scene): Markup {
  const { random, tint, decor } = scene;
  const floorCount = random.nextInteger(2, 3);
  const bayCount = random.pickOne([6, 8]);
  const width = bayCount * 88 + 20;
  const height = floorCount * FLOOR_HEIGHT + 44;
  const wallColor = tint(mixColors(decor.exterior, '#eaa877', 0.35));
  const domeColor = tint(random.pickOne([decor.primary, BRASS, WHITE]));
  return [
    transformMarkup(0, -height - 44, floorCount === 2 ? 1.1 : 0.8, drawDome(scene, domeColor)),
    random.nextBoolean() &&
      addMirrorImage(transformMarkup(width / 2 - 60, -height, 0.55, drawDome(scene, domeColor))),
    drawCrenellatedWall(scene, width, height, darkenColor(wallColor, 0.07)),
    createArray(floorCount, floor =>
      drawRow(bayCount, 88, x => {
        const outline = tracePointedArch({
          x: x - 24,
          y: -floor * FLOOR_HEIGHT - 110,
          width: 48,
          height: 88,
        });
        return [
          fillPath(outline, pickGlassColor(scene)),
          strokePath(outline, lightenColor(wallColor, 0.5), 6),
        ];
      }),
    ),
    drawCrenellatedWall(scene, 196, height + 44, lightenColor(wallColor, 0.12)),
    fillPath(tracePointedArch({ x: -78, y: -226, width: 156, height: 226 }), tint(decor.primary)),
    strokePath(tracePointedArch({ x: -66, y: -208, width: 132, height: 208 }), tint(WHITE), 3),
    drawDoor(scene, tracePointedArch({ x: -50, y: -180, width: 100, height: 180 }), 180),
    transformMarkup(0, -262, 0.9, drawHotelSign(scene)),
  ];
}
