import { createArray } from '../../lists';
import { darken, LAMPLIGHT, lighten, SHADOW, WHITE } from '../colors';
import type { Scene } from '../scene';
import {
  addMirrorImage,
  circle,
  drawRow,
  ellipse,
  glow,
  type Markup,
  path,
  placeAt,
  rect,
  stroke,
} from '../svg';

const BAY_WIDTH = 88;
const STOREY_HEIGHT = 176;

function drawStorey({ tint, decor, lighting }: Scene, bayCount: number, roofColor: string): Markup {
  const halfWidth = (bayCount * BAY_WIDTH) / 2 + 10;
  const timberColor = darken(tint(decor.wood), 0.4);
  const paperColor = lighting.areLampsOn ? LAMPLIGHT : tint('#fbf0d8');
  return [
    rect(-halfWidth, -130, halfWidth * 2, 130, timberColor),
    drawRow(bayCount, BAY_WIDTH, x => [
      rect(x - 38, -108, 76, 78, paperColor),
      stroke(`M${x - 13}-108v78m26 0v-78M${x - 38}-82h76m0 26h-76`, timberColor, 2.5),
      rect(x - 38, -24, 76, 20, tint(decor.wood)),
    ]),
    rect(-halfWidth, -122, halfWidth * 2, 26, SHADOW),
    path(
      `M${-halfWidth - 66}-134q80-6 116-54H${halfWidth - 50}q36 48 116 54l-18 16H${-halfWidth - 48}z`,
      roofColor,
    ),
    drawRow(bayCount * 4, 21, x =>
      stroke(`M${x * 0.9}-182L${x * 1.12}-124`, lighten(roofColor, 0.14), 3),
    ),
    rect(-halfWidth + 42, -194, halfWidth * 2 - 84, 11, darken(roofColor, 0.25), 5),
  ];
}

export function drawRyokan(scene: Scene): Markup {
  const { random, tint, decor, lighting } = scene;
  const bayCount = random.nextInteger(5, 7);
  const roofColor = tint(random.pickOne(['#414a66', '#3d6f6b', '#55475a']));
  const lantern = [
    lighting.areLampsOn && glow(112, -84, 80, '#ff9a5c'),
    rect(102, -116, 20, 64, darken(roofColor, 0.4)),
    ellipse(112, -84, 22, 27, '#e8503c'),
  ];
  return [
    createArray(random.nextInteger(2, 3), storey =>
      placeAt(0, -storey * STOREY_HEIGHT, 1, drawStorey(scene, bayCount - storey, roofColor)),
    ).reverse(),
    rect(-74, -112, 148, 112, darken(tint(decor.wood), 0.65)),
    drawRow(3, 49, x => rect(x - 23, -114, 46, 66, tint(decor.primary))),
    circle(0, -82, 14, tint(WHITE)),
    addMirrorImage(lantern),
  ];
}
