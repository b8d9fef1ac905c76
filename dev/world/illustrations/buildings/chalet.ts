import { createArray } from '../../lists';
import { darkenColor, SHADOW, WHITE } from '../colors';
import { drawShrub } from '../parts/plants';
import type { Scene } from '../scene';
import {
  drawRect,
  drawRow,
  fillPath,
  type Markup,
  strokePath,
  traceRoundArch,
  transformMarkup,
} from '../svg';
import { drawDoor, drawHotelSign, pickGlassColor } from './elements';

function drawWindows(scene: Scene, count: number): Markup {
  return drawRow(count, 100, x => [
    drawRect(x - 38, -92, 76, 54, scene.tint(scene.decor.primary), 3),
    drawRect(x - 21, -92, 42, 54, pickGlassColor(scene)),
    strokePath(`M${x - 21}-92h42v54h-42zm21 0v54`, scene.tint(WHITE), 3),
  ]);
}

function drawBalconyFloor(scene: Scene, windowCount: number): Markup {
  const width = windowCount * 100 + 40;
  return [
    drawWindows(scene, windowCount),
    drawRow(windowCount * 2, 50, x => transformMarkup(x, -24, 0.34, drawShrub(scene))),
    drawRect(-width / 2, -26, width, 30, darkenColor(scene.tint(scene.decor.wood), 0.35), 3),
  ];
}

export function drawChalet(scene: Scene): Markup {
  const { tint, decor } = scene;
  const woodColor = tint(decor.wood);
  return [
    drawRect(130, -440, 44, 100, tint('#8f8a94')),
    fillPath('M-270-120V-290L0-440L270-290V-120z', woodColor),
    strokePath(createArray(8, index => `M-268 ${-140 - index * 21}h536`).join(''), SHADOW, 2),
    drawRect(-270, -130, 540, 130, tint(WHITE)),
    drawWindows(scene, 5),
    drawRect(-44, -100, 88, 100, tint(WHITE)),
    drawDoor(scene, traceRoundArch({ x: -36, y: -100, width: 72, height: 100 }), 100),
    transformMarkup(0, -130, 1, drawBalconyFloor(scene, 5)),
    transformMarkup(0, -240, 1, drawBalconyFloor(scene, 3)),
    transformMarkup(0, -366, 0.7, drawHotelSign(scene)),
    strokePath('M-320-268L0-446L320-268', darkenColor(woodColor, 0.55), 26),
  ];
}
