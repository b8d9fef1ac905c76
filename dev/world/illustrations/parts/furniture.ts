import { BRASS, darken, IRON, LAMPLIGHT, lighten, SHADOW, WHITE } from '../colors';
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
  rotateBy,
  stroke,
} from '../svg';

// Each piece stands on the origin, or hangs from it.

const PENDANT_SHADES = ['M-48 0a48 46 0 0 1 96 0z', 'M-44 0l30-54h28l30 54z', 'M-38 0v-52h76v52z'];

export function drawPendantLamp({ random, decor }: Scene, cordLength: number): Markup {
  return [
    stroke(`M0 0V${cordLength - 30}`, IRON, 3),
    placeAt(0, cordLength, 1, [
      glow(0, 16, 140, LAMPLIGHT),
      circle(0, 2, 16, '#fff3cf'),
      path(random.pickOne(PENDANT_SHADES), random.pickOne([BRASS, decor.primary, IRON])),
    ]),
  ];
}

export function drawTableLamp({ decor }: Scene): Markup {
  return [
    glow(0, -90, 150, LAMPLIGHT),
    stroke('M0-40v-30', BRASS, 6),
    ellipse(0, -24, 21, 25, decor.secondary),
    path('M-42-64l14-58h56l14 58z', '#fff0c9'),
  ];
}

export function drawNightstand({ decor }: Scene): Markup {
  return [
    ellipse(0, 0, 62, 8, SHADOW),
    addMirrorImage(stroke('M36-36l6 34', darken(decor.wood, 0.35), 7)),
    rect(-52, -118, 104, 86, darken(decor.wood, 0.15), 8),
    [-110, -72].map(y => [rect(-44, y, 88, 32, decor.wood, 4), circle(0, y + 16, 4, WHITE)]),
  ];
}

/** A framed abstract print, centred on the origin. */
export function drawPrint({ random, decor }: Scene): Markup {
  const motifs = [
    [
      circle(14, -22, 18, decor.secondary),
      path('M-42 54V20q24-40 48-6q18-18 36-4v44z', decor.primary),
    ],
    [
      path('M-32 48V-8a32 32 0 0 1 64 0v56z', decor.secondary),
      path('M-14 48V0a14 14 0 0 1 28 0v48z', decor.primary),
    ],
    [circle(-8, -16, 28, decor.primary), path('M-34 16a34 34 0 0 0 68 0z', decor.secondary)],
    [path('M0 44q-56-50 0-96q56 46 0 96z', decor.primary), stroke('M0 54V-24', decor.secondary, 3)],
  ];
  return [
    rect(-54, -64, 116, 140, SHADOW, 3),
    rect(-58, -70, 116, 140, darken(decor.wood, 0.2), 3),
    rect(-52, -64, 104, 128, WHITE),
    random.pickOne(motifs),
  ];
}

export function drawSofa({ random, decor }: Scene): Markup {
  const radius = random.pickOne([18, 44]);
  return [
    ellipse(0, 0, 280, 16, SHADOW),
    addMirrorImage(stroke('M205-36l8 34', BRASS, 9)),
    drawRow(3, 146, x => rect(x - 75, -205, 150, 140, darken(decor.primary, 0.14), radius)),
    rect(-230, -78, 460, 48, darken(decor.primary, 0.22), 12),
    drawRow(3, 142, x => rect(x - 70, -104, 140, 44, lighten(decor.primary, 0.08), 16)),
    addMirrorImage([
      placeAt(160, -138, 1, rotateBy(12, rect(-42, -40, 84, 80, decor.secondary, 16))),
      rect(205, -148, 54, 118, decor.primary, 24),
    ]),
  ];
}

export function drawVase({ random, decor }: Scene): Markup {
  return [
    [-26, -9, 8, 25].map(angle => {
      const length = random.nextFloat(84, 120);
      return rotateBy(angle, [
        stroke(`M0-20V${-length}`, '#3f8a5c', 3),
        circle(0, -length, 14, decor.secondary),
        circle(0, -length, 5, WHITE),
      ]);
    }),
    path('M-12-58h24q22 40 6 58h-36q-16-18 6-58z', WHITE),
  ];
}

export function drawRug({ decor }: Scene): Markup {
  const color = lighten(decor.secondary, 0.45);
  return [
    ellipse(0, 0, 420, 58, color),
    ellipse(0, 0, 380, 46, WHITE),
    ellipse(0, 0, 368, 42, color),
  ];
}
