import { createArray } from '../../lists';
import { darkenColor, lightenColor, SHADOW } from '../colors';
import type { Scene } from '../scene';
import {
  drawCircle,
  drawRect,
  drawRow,
  fillPath,
  type Markup,
  strokePath,
  traceRoundArch,
  transformMarkup,
} from '../svg';
import { drawDoor, drawHotelSign, drawRailing, pickGlassColor } from './elements';

const BAY_WIDTH = 112;
const FLOOR_HEIGHT = 112;
const ARCADE_HEIGHT = 165;

function drawShutteredWindow(scene: Scene, x: number): Markup {
  const { tint, decor, random } = scene;
  return [
    drawRect(x - 40, -84, 80, 70, tint(decor.primary), 3),
    drawRect(x - 20, -84, 40, 70, pickGlassColor(scene)),
    strokePath(`M${x - 20}-84h40v70h-40zm20 0v70`, tint(lightenColor(decor.exterior, 0.7)), 3.5),
    random.nextBoolean() && drawRailing(scene, x, -10, 84),
  ];
}

function drawWing(scene: Scene, bayCount: number, floorCount: number, wallColor: string): Markup {
  const halfWidth = (bayCount * BAY_WIDTH) / 2 + 18;
  const height = ARCADE_HEIGHT + floorCount * FLOOR_HEIGHT;
  return [
    drawRect(-halfWidth, -height, halfWidth * 2, height, wallColor),
    drawRect(-halfWidth, -height, halfWidth * 2, 14, SHADOW),
    fillPath(
      `M${-halfWidth - 24} ${-height}l70-54H${halfWidth - 46}l70 54z`,
      scene.tint('#c65f3e'),
    ),
    drawRow(bayCount * 5, 22, x =>
      strokePath(`M${x * 1.12} ${-height - 3}L${x * 0.82} ${-height - 50}`, SHADOW, 4),
    ),
    createArray(floorCount, floor =>
      transformMarkup(
        0,
        -ARCADE_HEIGHT - floor * FLOOR_HEIGHT,
        1,
        drawRow(bayCount, BAY_WIDTH, x => drawShutteredWindow(scene, x)),
      ),
    ),
    drawRow(bayCount, BAY_WIDTH, x => [
      fillPath(
        traceRoundArch({ x: x - 44, y: -120, width: 88, height: 120 }),
        lightenColor(wallColor, 0.35),
      ),
      fillPath(
        traceRoundArch({ x: x - 36, y: -112, width: 72, height: 112 }),
        pickGlassColor(scene),
      ),
    ]),
  ];
}

function drawBougainvillea({ random, tint }: Scene): Markup {
  const colors = ['#2f8560', '#d9438a', '#ee6fa8', '#c2337a'];
  return createArray(46, index =>
    drawCircle(
      random.nextNormal() * (10 + index * 0.55),
      -index * 5 - random.nextFloat(0, 20),
      random.nextFloat(8, 17),
      tint(random.pickOne(colors)),
    ),
  );
}

export function drawVilla(scene: Scene): Markup {
  const { random, tint, decor, landscape } = scene;
  const floorCount = random.nextInteger(1, 2) + (landscape === 'city' ? 1 : 0);
  const bayCount = random.pickOne([3, 3, 5]);
  const edgeX = (bayCount * BAY_WIDTH) / 2;
  const wallColor = tint(decor.exterior);
  return [
    transformMarkup(
      edgeX + 80,
      0,
      1,
      drawWing(scene, 1, Math.min(3, floorCount + 1), darkenColor(wallColor, 0.1)),
    ),
    bayCount === 3 &&
      transformMarkup(
        -edgeX - 80,
        0,
        1,
        drawWing(scene, 1, floorCount - 1, darkenColor(wallColor, 0.06)),
      ),
    drawWing(scene, bayCount, floorCount, wallColor),
    drawDoor(scene, traceRoundArch({ x: -36, y: -112, width: 72, height: 112 }), 112),
    transformMarkup(0, -146, 0.8, drawHotelSign(scene)),
    transformMarkup(-edgeX - 10, 0, 1, drawBougainvillea(scene)),
  ];
}
