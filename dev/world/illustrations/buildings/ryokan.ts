import { createArray } from '../../lists';
import { darkenColor, LAMPLIGHT, lightenColor, SHADOW, WHITE } from '../colors';
import type { Scene } from '../scene';
import {
  addMirrorImage,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawRect,
  drawRow,
  fillPath,
  type Markup,
  strokePath,
  transformMarkup,
} from '../svg';

const BAY_WIDTH = 88;
const STOREY_HEIGHT = 176;

function drawStorey({ tint, decor, lighting }: Scene, bayCount: number, roofColor: string): Markup {
  const halfWidth = (bayCount * BAY_WIDTH) / 2 + 10;
  const timberColor = darkenColor(tint(decor.wood), 0.4);
  const paperColor = lighting.areLampsOn ? LAMPLIGHT : tint('#fbf0d8');
  return [
    drawRect(-halfWidth, -130, halfWidth * 2, 130, timberColor),
    drawRow(bayCount, BAY_WIDTH, x => [
      drawRect(x - 38, -108, 76, 78, paperColor),
      strokePath(`M${x - 13}-108v78m26 0v-78M${x - 38}-82h76m0 26h-76`, timberColor, 2.5),
      drawRect(x - 38, -24, 76, 20, tint(decor.wood)),
    ]),
    drawRect(-halfWidth, -122, halfWidth * 2, 26, SHADOW),
    fillPath(
      `M${-halfWidth - 66}-134q80-6 116-54H${halfWidth - 50}q36 48 116 54l-18 16H${-halfWidth - 48}z`,
      roofColor,
    ),
    drawRow(bayCount * 4, 21, x =>
      strokePath(`M${x * 0.9}-182L${x * 1.12}-124`, lightenColor(roofColor, 0.14), 3),
    ),
    drawRect(-halfWidth + 42, -194, halfWidth * 2 - 84, 11, darkenColor(roofColor, 0.25), 5),
  ];
}

export function drawRyokan(scene: Scene): Markup {
  const { random, tint, decor, lighting } = scene;
  const bayCount = random.nextInteger(5, 7);
  const roofColor = tint(random.pickOne(['#414a66', '#3d6f6b', '#55475a']));
  const lantern = [
    lighting.areLampsOn && drawGlow(112, -84, 80, '#ff9a5c'),
    drawRect(102, -116, 20, 64, darkenColor(roofColor, 0.4)),
    drawEllipse(112, -84, 22, 27, '#e8503c'),
  ];
  return [
    createArray(random.nextInteger(2, 3), storey =>
      transformMarkup(
        0,
        -storey * STOREY_HEIGHT,
        1,
        drawStorey(scene, bayCount - storey, roofColor),
      ),
    ).reverse(),
    drawRect(-74, -112, 148, 112, darkenColor(tint(decor.wood), 0.65)),
    drawRow(3, 49, x => drawRect(x - 23, -114, 46, 66, tint(decor.primary))),
    drawCircle(0, -82, 14, tint(WHITE)),
    addMirrorImage(lantern),
  ];
}
