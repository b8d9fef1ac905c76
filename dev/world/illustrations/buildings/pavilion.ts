import { darkenColor, HIGHLIGHT, SHADOW, WHITE } from '../colors';
import { drawParasol } from '../parts/outdoorFurniture';
import { drawShrub } from '../parts/plants';
import type { Scene } from '../scene';
import {
  drawEllipse,
  drawRect,
  drawRow,
  flipHorizontally,
  type Markup,
  transformMarkup,
} from '../svg';
import { pickGlassColor } from './elements';

const PANE_WIDTH = 68;
const STOREY_HEIGHT = 150;

function drawStorey(scene: Scene, paneCount: number, wallColor: string): Markup {
  const halfWidth = (paneCount * PANE_WIDTH) / 2 + 60;
  const glassColor = pickGlassColor(scene);
  return [
    drawRect(-halfWidth, -STOREY_HEIGHT, halfWidth * 2, STOREY_HEIGHT, wallColor),
    drawRow(6, 16, x => drawRect(x - halfWidth + 52, -STOREY_HEIGHT, 4, STOREY_HEIGHT, SHADOW)),
    drawRow(paneCount, PANE_WIDTH, x => [
      drawRect(x + 18, -122, PANE_WIDTH - 6, 118, glassColor),
      drawRect(x + 18, -122, scene.random.nextFloat(6, 26), 118, HIGHLIGHT),
    ]),
    drawRect(-halfWidth, -132, halfWidth * 2, 18, SHADOW),
    drawRect(-halfWidth - 34, -STOREY_HEIGHT - 2, halfWidth * 2 + 68, 20, scene.tint(WHITE), 3),
  ];
}

/** A flat-roofed glass villa on a raised deck, with a roof terrace. */
export function drawPavilion(scene: Scene): Markup {
  const { random, tint, decor } = scene;
  const upperWallColor = tint(random.pickOne([decor.primary, decor.exterior]));
  const pavilion = [
    drawEllipse(0, 4, 370, 16, SHADOW),
    drawRow(8, 90, x => drawRect(x - 6, -30, 12, 34, darkenColor(tint(decor.wood), 0.4))),
    drawRect(-350, -46, 700, 18, tint(WHITE), 3),
    transformMarkup(0, -46 - STOREY_HEIGHT, 1, [
      transformMarkup(-100, 0, 1, drawStorey(scene, random.nextInteger(2, 3), upperWallColor)),
      transformMarkup(190, 0, 0.55, drawParasol(scene)),
      transformMarkup(270, 0, 0.5, drawShrub(scene)),
    ]),
    transformMarkup(0, -46, 1, drawStorey(scene, 7, tint(decor.wood))),
  ];
  return random.nextBoolean() ? flipHorizontally(pavilion) : pavilion;
}
