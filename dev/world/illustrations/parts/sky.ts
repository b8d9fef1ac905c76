import { createArray } from '../../lists';
import { IRON, lightenColor, setOpacity, WHITE } from '../colors';
import type { Scene } from '../scene';
import {
  CANVAS_WIDTH,
  drawCircle,
  drawGlow,
  drawGradientBand,
  fillPath,
  type Markup,
  strokePath,
  transformMarkup,
} from '../svg';

const CLOUD_OUTLINES = [
  'M-110 0a26 26 0 0 1 24-36a44 44 0 0 1 80-24a36 36 0 0 1 62 20a26 26 0 0 1 44 40z',
  'M-150 0a14 14 0 0 1 0-28h50a30 30 0 0 1 52-16a38 38 0 0 1 70 16h108a14 14 0 0 1 0 28z',
];

function drawStars({ random }: Scene, horizonY: number): Markup {
  return createArray(40, () =>
    drawCircle(
      random.nextFloat(0, CANVAS_WIDTH),
      random.nextFloat(0, horizonY * 0.6),
      random.nextFloat(1, 2.8),
      setOpacity(WHITE, random.nextFloat(0.4, 1)),
    ),
  );
}

function drawClouds({ random, lighting }: Scene, horizonY: number): Markup {
  const color = setOpacity(lightenColor(lighting.sky[2], 0.6), lighting.areLampsOn ? 0.4 : 0.8);
  return createArray(3, index =>
    transformMarkup(
      index * 420 + random.nextFloat(20, 340),
      random.nextFloat(0.18, 0.55) * horizonY,
      random.nextFloat(0.55, 1.1),
      fillPath(random.pickOne(CLOUD_OUTLINES), color),
    ),
  );
}

function drawBirds({ random }: Scene): Markup {
  const wings = 'q10-10 18 2q8-12 18-2';
  const flock = strokePath(`M0 0${wings}M52 26${wings}M70-18${wings}`, setOpacity(IRON, 0.55), 3);
  return transformMarkup(random.nextFloat(120, 1000), random.nextFloat(70, 170), 0.9, flock);
}

export function drawSky(scene: Scene, horizonY: number, sunX: number): Markup {
  const { random, lighting } = scene;
  const sunY = horizonY * (1 - lighting.sunElevation);
  const sunRadius = 92 - 66 * lighting.sunElevation;
  return [
    drawGradientBand(0, horizonY + 2, lighting.sky),
    lighting.hasStars && drawStars(scene, horizonY),
    drawGlow(sunX, sunY, sunRadius * 4, lighting.sun),
    drawCircle(sunX, sunY, sunRadius, lighting.sun),
    !lighting.hasStars && [
      drawClouds(scene, horizonY),
      random.nextBoolean(0.4) && drawBirds(scene),
    ],
  ];
}
