import { createArray } from '../../lists';
import { SHADOW, WHITE } from '../colors';
import type { Scene } from '../scene';
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  drawEllipse,
  fillPath,
  type Markup,
  transformMarkup,
} from '../svg';
import { drawPalm, drawTree } from './plants';
import { drawSky } from './sky';
import { drawSkyline } from './skyline';
import { drawSailingBoat, drawWater, WATER_COLORS } from './water';

/** A smooth ridge around `y`, filled to the bottom of the canvas. */
export function drawHill({ random }: Scene, y: number, amplitude: number, color: string): Markup {
  const pickY = (): number => y + random.nextFloat(-amplitude, amplitude);
  const [left, middle, right] = [pickY(), pickY(), pickY()];
  const x = random.nextFloat(380, 820);
  const ridge = `M0 ${left}C200 ${left} ${x - 220} ${middle} ${x} ${middle}S1000 ${right} ${CANVAS_WIDTH} ${right}`;
  return fillPath(`${ridge}V${CANVAS_HEIGHT}H0z`, color);
}

function drawPeak({ tint }: Scene, haze: number): Markup {
  return [
    fillPath('M-340 0L-130-210l34 20L0-330l110 150l40-16L350 0z', tint('#55699e', haze)),
    fillPath('M0-330l84 114l-46-18l-24 34l-32-36l-56 14z', tint(WHITE, haze / 2)),
    fillPath('M0-330l110 150l40-16L350 0H60L-6-130l26-80z', SHADOW),
  ];
}

function drawMountains(scene: Scene, horizonY: number): Markup {
  const { random } = scene;
  const drawRange = (count: number, scale: number, haze: number): Markup =>
    createArray(count, index => {
      const x = ((index + random.nextFloat(0.2, 0.8)) * CANVAS_WIDTH) / count;
      return transformMarkup(
        x,
        horizonY + 2,
        scale * random.nextFloat(0.8, 1.15),
        drawPeak(scene, haze),
      );
    });
  return [drawRange(4, 0.95, 0.6), drawRange(2, 1.1, 0.15)];
}

function drawTreeLine(scene: Scene, y: number): Markup {
  const { random } = scene;
  return createArray(7, index =>
    transformMarkup(
      index * 175 + random.nextFloat(0, 130),
      y,
      random.nextFloat(0.24, 0.38),
      drawTree(scene),
    ),
  );
}

function drawHills(scene: Scene, horizonY: number, colors: [string, string, string]): Markup {
  const { tint } = scene;
  return [
    drawHill(scene, horizonY - 110, 70, tint(colors[0], 0.55)),
    drawHill(scene, horizonY - 45, 45, tint(colors[1], 0.28)),
    drawTreeLine(scene, horizonY + 26),
    drawHill(scene, horizonY + 8, 14, tint(colors[2], 0.05)),
  ];
}

function drawIslet(scene: Scene): Markup {
  return [
    drawEllipse(0, 0, 420, 34, scene.tint('#f9edcf')),
    [-170, -30, 130].map(x =>
      transformMarkup(x, -10, scene.random.nextFloat(0.75, 1), drawPalm(scene)),
    ),
    fillPath('M-300-12q60-90 170-60q110-60 220-4q130-30 200 64z', scene.tint('#2f8560', 0.1)),
  ];
}

function drawLandscape(scene: Scene, horizonY: number, sunX: number): Markup {
  const { random, tint } = scene;
  const oppositeX = CANVAS_WIDTH - sunX;
  switch (scene.landscape) {
    case 'city':
      return [drawSkyline(scene, horizonY), drawWater(scene, WATER_COLORS.river, horizonY, sunX)];
    case 'mountain':
      return [
        drawMountains(scene, horizonY),
        drawTreeLine(scene, horizonY + 8),
        drawWater(scene, WATER_COLORS.river, horizonY, sunX),
      ];
    case 'countryside':
      return drawHills(scene, horizonY, ['#4f8f8a', '#6fa85e', '#a9c25f']);
    case 'jungle':
      return [
        transformMarkup(
          oppositeX,
          horizonY,
          1,
          fillPath('M-460 0Q-160-130-44-330h80Q160-130 460 0z', tint('#3f6f8c', 0.5)),
        ),
        drawHills(scene, horizonY, ['#2f8577', '#2f8a5f', '#63b057']),
      ];
    case 'beach':
      return [
        transformMarkup(oppositeX, horizonY + 1, random.nextFloat(0.7, 1.2), [
          fillPath('M-420 0q120-70 220-90q90-100 200-40q110 10 260 130z', tint('#3f7f8c', 0.5)),
          fillPath('M-240 0q110-96 220-60q90-10 190 60z', tint('#2f7a68', 0.25)),
        ]),
        drawWater(scene, WATER_COLORS.sea, horizonY, sunX),
        transformMarkup(random.nextFloat(250, 950), horizonY + 36, 0.42, drawSailingBoat(scene)),
      ];
    case 'lagoon':
      return [
        drawWater(scene, WATER_COLORS.lagoon, horizonY, sunX),
        transformMarkup(oppositeX, horizonY + 6, random.nextFloat(0.3, 0.45), drawIslet(scene)),
      ];
  }
}

/** Fills the canvas with the sky and the scene's landscape. */
export function drawBackdrop(scene: Scene, horizonY: number): Markup {
  const sunX = CANVAS_WIDTH / 2 + scene.random.pickOne([-1, 1]) * scene.random.nextFloat(140, 400);
  return [drawSky(scene, horizonY, sunX), drawLandscape(scene, horizonY, sunX)];
}
