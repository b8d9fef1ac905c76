import { createArray } from '../../lists';
import { darkenColor, HIGHLIGHT, SHADOW, WHITE } from '../colors';
import { drawShrub } from '../parts/plants';
import type { Scene } from '../scene';
import { drawRect, drawRow, type Markup, traceBox, transformMarkup } from '../svg';
import { drawDoor, drawHotelSign, pickGlassColor } from './elements';

const BAY_WIDTH = 58;
const FLOOR_HEIGHT = 64;
const PODIUM_HEIGHT = 118;

function drawBlock(scene: Scene, bayCount: number, floorCount: number, color: string): Markup {
  const { random, tint, decor } = scene;
  const width = bayCount * BAY_WIDTH + 24;
  const height = floorCount * FLOOR_HEIGHT + 16;
  const hasBalconies = random.nextBoolean();
  const paneWidth = random.pickOne([40, 54]);
  const pickPaneColor = (): string =>
    random.nextBoolean(0.1) ? tint(decor.secondary) : pickGlassColor(scene);
  return [
    drawRow(3, width / 3.4, x =>
      transformMarkup(x, -height, random.nextFloat(0.35, 0.55), drawShrub(scene)),
    ),
    drawRect(-width / 2, -height, width, height, color),
    drawRect(width / 2 - 10, -height, 10, height, SHADOW),
    createArray(floorCount, floor =>
      transformMarkup(0, -floor * FLOOR_HEIGHT, 1, [
        drawRow(bayCount, BAY_WIDTH, x =>
          drawRect(x - paneWidth / 2, -58, paneWidth, 48, pickPaneColor(), 2),
        ),
        hasBalconies && [
          drawRect(-width / 2 - 12, -30, width + 24, 22, HIGHLIGHT),
          drawRect(-width / 2 - 16, -10, width + 32, 10, tint(WHITE), 5),
        ],
      ]),
    ),
    drawRect(-width / 2 - 8, -height - 4, width + 16, 10, tint(WHITE)),
  ];
}

export function drawTower(scene: Scene): Markup {
  const { random, tint, decor, landscape } = scene;
  const floorCount = landscape === 'city' ? random.nextInteger(5, 7) : random.nextInteger(3, 4);
  const wingFloorCount = floorCount - random.nextInteger(1, 2);
  return [
    transformMarkup(
      170,
      -PODIUM_HEIGHT,
      1,
      drawBlock(scene, 4, wingFloorCount, tint(decor.primary)),
    ),
    transformMarkup(
      -90,
      -PODIUM_HEIGHT,
      1,
      drawBlock(scene, random.nextInteger(5, 6), floorCount, tint(decor.exterior)),
    ),
    drawRect(-320, -PODIUM_HEIGHT, 640, PODIUM_HEIGHT, darkenColor(tint(decor.wood), 0.3)),
    drawRow(8, 77, x => drawRect(x - 35, -92, 70, 88, pickGlassColor(scene))),
    drawDoor(scene, traceBox({ x: -50, y: -88, width: 100, height: 88 }), 88),
    drawRect(-344, -PODIUM_HEIGHT - 4, 688, 22, tint(WHITE), 4),
    transformMarkup(0, -PODIUM_HEIGHT - 2, 1.1, drawHotelSign(scene)),
  ];
}
