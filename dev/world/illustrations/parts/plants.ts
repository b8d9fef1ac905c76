import { createArray } from '../../lists';
import { darkenColor, lightenColor, SHADOW } from '../colors';
import { FOLIAGE_COLORS } from '../palettes';
import type { Scene } from '../scene';
import {
  addMirrorImage,
  drawCircle,
  drawEllipse,
  drawRect,
  fillPath,
  type Markup,
  rotateMarkup,
  strokePath,
  transformMarkup,
} from '../svg';

// Each plant stands on the origin.

const BARK = '#7a5540';
const BLOSSOM_COLORS = ['#f5a9c0', '#f8c3d2', '#dd5f43'];
const PARK_COLORS = [...FOLIAGE_COLORS, '#7fae4e', '#e0a040'];

export function drawPalm({ random, tint }: Scene): Markup {
  const lean = random.nextFloat(-60, 60);
  const leafColor = tint(random.pickOne(FOLIAGE_COLORS));
  const frond = 'M0 0Q70-66 160 22l-30-16l-4 10l-24-22l-6 12l-22-18l-8 12l-20-12Q24-6 0 0z';
  const fronds = [38, 6, -26, -58].map((angle, index) =>
    rotateMarkup(angle, fillPath(frond, index % 2 === 0 ? darkenColor(leafColor, 0.2) : leafColor)),
  );
  return [
    fillPath(`M-13 0Q-12-190 ${lean - 6}-340h12Q8-190 13 0z`, tint('#96704e')),
    transformMarkup(lean, -340, 1, [
      rotateMarkup(lean / 5, addMirrorImage(fronds)),
      addMirrorImage(drawCircle(9, 12, 10, tint(BARK))),
    ]),
  ];
}

function drawBroadleaf({ tint }: Scene, leafColor: string): Markup {
  const color = tint(leafColor);
  return [
    drawCircle(-48, -165, 62, darkenColor(color, 0.16)),
    drawCircle(52, -172, 60, darkenColor(color, 0.09)),
    drawCircle(0, -225, 78, color),
    drawCircle(-22, -248, 40, lightenColor(color, 0.12)),
    strokePath('M0 0V-130', tint(BARK), 14),
    strokePath('M0-100l-36-52M0-120l32-52M0-120v-70', tint(BARK), 7),
  ];
}

function drawCypress({ tint }: Scene): Markup {
  return [
    fillPath('M0-330C44-240 54-40 10 0h-20C-54-40-44-240 0-330z', tint('#2b6a4f')),
    fillPath('M0-330C44-240 54-40 10 0H0z', SHADOW),
  ];
}

function drawPine({ tint }: Scene): Markup {
  const half = 'M0-330l48 100h-22l48 92h-28l54 102H0z';
  return [
    drawRect(-9, -40, 18, 40, tint(BARK)),
    fillPath('M0-330l48 100h-22l48 92h-28l54 102h-200l54-102h-28l48-92h-22z', tint('#236352')),
    fillPath(half, SHADOW),
  ];
}

/** Draws a tree of a species that suits the scene. */
export function drawTree(scene: Scene): Markup {
  const { random, landscape, architecture } = scene;
  if (landscape === 'mountain') return drawPine(scene);
  const isWarmLandscape = landscape !== 'city' && landscape !== 'countryside';
  if (isWarmLandscape || architecture === 'tropical' || architecture === 'arabesque') {
    return drawPalm(scene);
  }
  if (architecture === 'mediterranean' && random.nextBoolean(0.7)) return drawCypress(scene);
  return drawBroadleaf(
    scene,
    random.pickOne(architecture === 'japanese' ? BLOSSOM_COLORS : PARK_COLORS),
  );
}

export function drawShrub({ random, tint, decor }: Scene): Markup {
  const color = tint(random.pickOne(FOLIAGE_COLORS));
  return [
    fillPath('M-70 0a32 32 0 0 1 22-48a44 44 0 0 1 82-8a36 36 0 0 1 36 56z', color),
    createArray(7, () =>
      drawCircle(random.nextFloat(-48, 48), random.nextFloat(-52, -10), 5, tint(decor.secondary)),
    ),
  ];
}

export function drawLeafFan({ random }: Scene, angles: number[]): Markup {
  const color = random.pickOne(FOLIAGE_COLORS);
  const leafWidth = random.nextFloat(30, 58);
  return angles.map((angle, index) =>
    rotateMarkup(
      angle + random.nextFloat(-5, 5),
      transformMarkup(0, 0, random.nextFloat(0.8, 1.1), [
        fillPath(
          `M0-70q${-leafWidth * 1.4}-80 0-170q${leafWidth * 1.4} 90 0 170z`,
          darkenColor(color, (index % 3) * 0.12),
        ),
        strokePath('M0 0V-190', darkenColor(color, 0.35), 3),
      ]),
    ),
  );
}

export function drawPottedPlant(scene: Scene): Markup {
  const potColor = scene.random.pickOne([scene.decor.secondary, '#c9744f', '#f4eee4']);
  return [
    drawEllipse(6, 0, 54, 9, SHADOW),
    transformMarkup(0, -64, 1, drawLeafFan(scene, [-36, 34, -18, 17, 0])),
    fillPath('M-46-84h92l-10 72q-2 12-14 12h-44q-12 0-14-12z', potColor),
    fillPath('M20-84h26l-10 72q-2 12-14 12h-10z', SHADOW),
  ];
}
