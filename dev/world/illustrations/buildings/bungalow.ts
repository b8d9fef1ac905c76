import { darkenColor, lightenColor, SHADOW, WHITE } from '../colors';
import type { Scene } from '../scene';
import {
  addMirrorImage,
  drawEllipse,
  drawRect,
  drawRow,
  fillPath,
  type Markup,
  strokePath,
  traceBox,
  transformMarkup,
} from '../svg';
import { drawDoor, drawRailing, pickGlassColor } from './elements';

const ROOF_OUTLINES = [
  'M-236-176Q-90-250 0-380Q90-250 236-176q-236 26-472 0z',
  'M-236-176l130-96l46-96h120l46 96l130 96q-236 26-472 0z',
  'M-226-172Q-190-350 0-376Q190-350 226-172q-226 18-452 0z',
];

function drawBungalow(scene: Scene, roofOutline: string, thatchColor: string): Markup {
  const { tint, decor } = scene;
  const woodColor = tint(decor.wood);
  return [
    drawEllipse(0, 4, 240, 16, SHADOW),
    drawRow(6, 76, x => drawRect(x - 6, -40, 12, 44, darkenColor(woodColor, 0.4))),
    drawRect(-170, -190, 340, 146, woodColor),
    addMirrorImage([
      drawRect(74, -150, 76, 88, pickGlassColor(scene)),
      fillPath('M150-150h-34q6 56 26 88h8z', tint(WHITE)),
    ]),
    transformMarkup(
      0,
      -48,
      1,
      drawDoor(scene, traceBox({ x: -50, y: -106, width: 100, height: 106 }), 106),
    ),
    drawRect(-170, -180, 340, 32, SHADOW),
    fillPath(roofOutline, thatchColor),
    drawRow(11, 36, x => strokePath(`M${x * 0.14}-330L${x}-180`, SHADOW, 3)),
    strokePath('M-226-175q226 22 452 0', lightenColor(thatchColor, 0.2), 10),
    drawRect(-214, -50, 428, 14, lightenColor(woodColor, 0.25), 3),
    addMirrorImage([
      drawRailing(scene, 140, -52, 140, WHITE),
      drawRect(112, -78, 40, 36, tint(decor.primary), 3),
    ]),
  ];
}

/** A thatched pavilion on stilts, between two more distant ones. */
export function drawBungalows(scene: Scene): Markup {
  const { random, tint } = scene;
  const roofOutline = random.pickOne(ROOF_OUTLINES);
  const thatchColor = tint(random.pickOne(['#d9ac62', '#b98a52', '#8a6547', '#c2653f']));
  return [
    addMirrorImage(
      transformMarkup(
        random.nextFloat(330, 400),
        -56,
        0.56,
        drawBungalow(scene, roofOutline, thatchColor),
      ),
    ),
    transformMarkup(0, 0, 1, drawBungalow(scene, roofOutline, thatchColor)),
  ];
}
