import { createArray } from '../../lists';
import { HIGHLIGHT, lightenColor, mixColors, SHADOW, WHITE } from '../colors';
import { drawBackdrop } from '../parts/backdrop';
import { drawLounger, drawParasol } from '../parts/outdoorFurniture';
import { drawLeafFan, drawShrub, drawTree } from '../parts/plants';
import { drawRipples } from '../parts/water';
import type { Scene } from '../scene';
import {
  addMirrorImage,
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGradientBand,
  drawRect,
  drawRow,
  fillPath,
  type Markup,
  rotateMarkup,
  strokePath,
  transformMarkup,
} from '../svg';

const POOL_COLORS = ['#22bfd6', '#1fa5dc', '#2cc7bd'];

function drawTerracePool(scene: Scene): Markup {
  const { random, tint, decor, lighting } = scene;
  const waterColor = random.pickOne(POOL_COLORS);
  const deckColor = tint(random.pickOne(['#f3e6d0', lightenColor(decor.wood, 0.3)]));
  const basin = `M230 590H970L1190 ${CANVAS_HEIGHT + 10}H10z`;
  return [
    drawBackdrop(scene, 430),
    drawGradientBand(580, CANVAS_HEIGHT, [
      lightenColor(waterColor, 0.45),
      waterColor,
      tint(waterColor),
    ]),
    lighting.areLampsOn && [380, 600, 820].map(x => drawGlow(x, 610, 110, '#e6fffb')),
    drawRipples(scene, { x: 180, y: 610, width: 840, height: 190 }, 18),
    drawRect(0, 590, CANVAS_WIDTH, 20, SHADOW),
    fillPath(`M0 520H${CANVAS_WIDTH}V${CANVAS_HEIGHT + 10}H0z${basin}`, deckColor),
    strokePath(basin, tint(WHITE), 12),
    drawRect(0, 466, CANVAS_WIDTH, 54, HIGHLIGHT),
    strokePath(`M0 466H${CANVAS_WIDTH}`, tint(WHITE), 4),
    [110, 1090].map(x => [
      transformMarkup(x, 580, random.nextFloat(1, 1.25), drawTree(scene)),
      transformMarkup(x, 596, 1.1, drawShrub(scene)),
    ]),
    transformMarkup(random.nextFloat(480, 720), 566, 1.05, [
      drawParasol(scene),
      addMirrorImage(transformMarkup(-140, 0, 1, drawLounger(scene))),
    ]),
    transformMarkup(random.nextFloat(380, 820), 700, 1, [
      drawEllipse(6, 18, 78, 22, SHADOW),
      strokePath('M-56 0a56 18 0 1 0 0-.1', decor.secondary, 26),
      strokePath('M-34 15l-6-2M34 15l6-2M0-18h4', WHITE, 25),
    ]),
  ];
}

function drawSectors(radius: number, color: string): Markup {
  const offset = radius * Math.SQRT1_2;
  const sector = fillPath(`M0 0H${radius}A${radius} ${radius} 0 0 1 ${offset} ${offset}z`, color);
  return [
    drawCircle(16, 20, radius, SHADOW),
    drawCircle(0, 0, radius, WHITE),
    createArray(4, index => rotateMarkup(index * 90, sector)),
  ];
}

function drawPoolFromAbove(scene: Scene): Markup {
  const { random, decor } = scene;
  const waterColor = random.pickOne(POOL_COLORS);
  const cornerRadius = random.pickOne([16, 70, 210]);
  const lounger = [
    drawRect(-30, 12, 76, 170, SHADOW, 10),
    drawRect(-38, 0, 76, 170, WHITE, 10),
    drawRect(-38, 24, 76, 56, decor.primary),
    drawRect(-26, 126, 52, 30, decor.secondary, 10),
  ];
  const drawWave = (): Markup =>
    strokePath(
      `M${random.nextFloat(-360, 220)} ${random.nextFloat(-250, 50)}q18-14 36 0t36 0t36 0`,
      HIGHLIGHT,
      5,
    );
  const drawFloat = (x: number, color: string): Markup =>
    transformMarkup(x + random.nextFloat(-70, 70), random.nextFloat(-190, -10), 1, [
      drawSectors(58, color),
      drawCircle(0, 0, 28, waterColor),
    ]);
  return [
    drawRect(0, 0, CANVAS_WIDTH, CANVAS_HEIGHT, mixColors(decor.exterior, '#f3dfc0', 0.55)),
    transformMarkup(
      CANVAS_WIDTH / 2,
      CANVAS_HEIGHT / 2,
      1,
      rotateMarkup(random.nextFloat(-24, 24), [
        drawRow(19, 80, x => strokePath(`M${x}-760V760M-760 ${x}H760`, HIGHLIGHT, 3)),
        drawRect(-470, -330, 940, 460, WHITE, cornerRadius + 18),
        drawRect(-450, -310, 900, 420, mixColors(waterColor, '#14629c', 0.35), cornerRadius),
        drawRect(-430, -286, 880, 396, waterColor, cornerRadius),
        drawGlow(60, -80, 200, '#c9fbf5'),
        createArray(14, drawWave),
        drawFloat(-170, decor.secondary),
        drawFloat(170, '#f2695c'),
        [-330, -220, 110, 220].map(x => transformMarkup(x, 165, 1, lounger)),
        [-56, 390].map(x => transformMarkup(x, 270, 1, drawSectors(112, decor.primary))),
      ]),
    ),
    transformMarkup(-10, -10, 1.4, drawLeafFan(scene, [95, 175, 115, 155, 135])),
    transformMarkup(
      CANVAS_WIDTH + 10,
      CANVAS_HEIGHT + 10,
      1.2,
      drawLeafFan(scene, [-85, -5, -65, -25, -45]),
    ),
  ];
}

export function drawPool(scene: Scene): Markup {
  return scene.random.nextBoolean(0.7) ? drawTerracePool(scene) : drawPoolFromAbove(scene);
}
