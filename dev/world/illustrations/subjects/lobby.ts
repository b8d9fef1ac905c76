import { createArray } from '../../lists';
import { BRASS, darkenColor, lightenColor, SHADOW, WHITE } from '../colors';
import { drawPendantLamp, drawRug, drawSofa, drawTableLamp, drawVase } from '../parts/furniture';
import { drawChequeredFloor, drawPlankFloor, drawWall } from '../parts/interior';
import { drawPottedPlant } from '../parts/plants';
import type { Scene } from '../scene';
import {
  addMirrorImage,
  CANVAS_WIDTH,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawRect,
  drawRow,
  fillPath,
  type Markup,
  strokePath,
  traceRoundArch,
  transformMarkup,
} from '../svg';

const BOTTLE_COLORS = ['#e2a23f', '#5aa57a', '#d9604a', '#f3e7cf', '#7fb6cf'];

function drawLounge(scene: Scene): Markup {
  return [
    transformMarkup(0, 40, 1, drawRug(scene)),
    transformMarkup(0, 0, 1.1, drawSofa(scene)),
    addMirrorImage(strokePath('M80 6l16 60', BRASS, 7)),
    drawEllipse(0, 4, 130, 20, darkenColor(scene.decor.wood, 0.25)),
    drawEllipse(0, -3, 130, 20, scene.decor.wood),
    transformMarkup(0, -2, 0.85, drawVase(scene)),
  ];
}

function drawAlcove({ decor }: Scene): Markup {
  const outline = traceRoundArch({ x: -200, y: -590, width: 400, height: 500 });
  return [
    fillPath(outline, darkenColor(decor.primary, 0.45)),
    drawGlow(0, -350, 200, BRASS),
    strokePath(outline, BRASS, 6),
  ];
}

function drawCounter({ random, decor }: Scene): Markup {
  const color = random.pickOne([decor.primary, decor.wood]);
  return [
    drawEllipse(0, 0, 320, 16, SHADOW),
    drawRect(-280, -170, 560, 170, darkenColor(color, 0.15), 10),
    drawRow(20, 27, x => drawRect(x - 10, -160, 20, 146, color, 10)),
    drawRect(-280, -12, 560, 12, BRASS),
    drawRect(-300, -188, 600, 22, WHITE, 8),
  ];
}

function drawReception(scene: Scene): Markup {
  const drawKey = (x: number, y: number): Markup => [
    drawCircle(x, y, 5, BRASS),
    scene.random.nextBoolean(0.75) &&
      fillPath(`M${x} ${y}l11 26l-11 22l-11-22z`, scene.decor.secondary),
  ];
  return [
    drawAlcove(scene),
    createArray(3, row => drawRow(5, 58, x => drawKey(x, -460 + row * 76))),
    drawCounter(scene),
    transformMarkup(-220, -188, 1, drawTableLamp(scene)),
    transformMarkup(215, -188, 1.2, drawVase(scene)),
    fillPath('M-28-188a28 28 0 0 1 24-28v-8h8v8a28 28 0 0 1 24 28z', lightenColor(BRASS, 0.2)),
  ];
}

function drawBar(scene: Scene): Markup {
  const { random, decor } = scene;
  const drawBottle = (x: number, y: number): Markup =>
    fillPath(
      `M${x - 12} ${y}v${-random.nextInteger(34, 48)}l8-10v-18h8v18l8 10V${y}z`,
      random.pickOne(BOTTLE_COLORS),
    );
  return [
    drawAlcove(scene),
    [-390, -280].map(y => [
      drawRow(8, 42, x => drawBottle(x, y)),
      drawRect(-196, y, 392, 7, BRASS),
    ]),
    drawCounter(scene),
    [-150, 110].map(x => [
      fillPath(`M${x - 22}-244h44l-22 28z`, decor.secondary),
      strokePath(`M${x}-216v26m-12 0h24`, WHITE, 3),
    ]),
    drawRow(4, 140, x => [
      strokePath(
        `M${x - 24}-80l-12 130M${x + 24}-80l12 130M${x - 30} 4h60`,
        darkenColor(BRASS, 0.2),
        6,
      ),
      drawRect(x - 44, -104, 88, 30, decor.secondary, 15),
    ]),
  ];
}

export function drawLobby(scene: Scene): Markup {
  const { random } = scene;
  const drawCentrepiece = random.pickOne([drawLounge, drawLounge, drawReception, drawBar]);
  const windowLefts = drawCentrepiece === drawLounge ? [130, 480, 830] : [90, 870];
  return [
    drawWall(
      scene,
      windowLefts.map(x => ({ x, y: 100, width: 240, height: 450 })),
    ),
    random.pickOne([drawChequeredFloor, drawPlankFloor])(scene),
    transformMarkup(CANVAS_WIDTH / 2, 700, 1, [
      drawCentrepiece(scene),
      [-410, 410].map(x => transformMarkup(x, 0, random.nextFloat(1, 1.3), drawPottedPlant(scene))),
    ]),
    transformMarkup(
      CANVAS_WIDTH / 2,
      0,
      1,
      addMirrorImage(
        transformMarkup(
          drawCentrepiece === drawLounge ? 175 : 235,
          0,
          1,
          drawPendantLamp(scene, 190),
        ),
      ),
    ),
  ];
}
