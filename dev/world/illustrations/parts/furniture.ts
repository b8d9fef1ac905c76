import { BRASS, darkenColor, IRON, LAMPLIGHT, lightenColor, SHADOW, WHITE } from '../colors';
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
  rotateMarkup,
  strokePath,
  transformMarkup,
} from '../svg';

// Each item stands on the origin, or hangs from it.

const PENDANT_SHADES = ['M-48 0a48 46 0 0 1 96 0z', 'M-44 0l30-54h28l30 54z', 'M-38 0v-52h76v52z'];

export function drawPendantLamp({ random, decor }: Scene, cordLength: number): Markup {
  return [
    strokePath(`M0 0V${cordLength - 30}`, IRON, 3),
    transformMarkup(0, cordLength, 1, [
      drawGlow(0, 16, 140, LAMPLIGHT),
      drawCircle(0, 2, 16, '#fff3cf'),
      fillPath(random.pickOne(PENDANT_SHADES), random.pickOne([BRASS, decor.primary, IRON])),
    ]),
  ];
}

export function drawTableLamp({ decor }: Scene): Markup {
  return [
    drawGlow(0, -90, 150, LAMPLIGHT),
    strokePath('M0-40v-30', BRASS, 6),
    drawEllipse(0, -24, 21, 25, decor.secondary),
    fillPath('M-42-64l14-58h56l14 58z', '#fff0c9'),
  ];
}

export function drawNightstand({ decor }: Scene): Markup {
  return [
    drawEllipse(0, 0, 62, 8, SHADOW),
    addMirrorImage(strokePath('M36-36l6 34', darkenColor(decor.wood, 0.35), 7)),
    drawRect(-52, -118, 104, 86, darkenColor(decor.wood, 0.15), 8),
    [-110, -72].map(y => [
      drawRect(-44, y, 88, 32, decor.wood, 4),
      drawCircle(0, y + 16, 4, WHITE),
    ]),
  ];
}

/** A framed abstract print, centred on the origin. */
export function drawPrint({ random, decor }: Scene): Markup {
  const motifs = [
    [
      drawCircle(14, -22, 18, decor.secondary),
      fillPath('M-42 54V20q24-40 48-6q18-18 36-4v44z', decor.primary),
    ],
    [
      fillPath('M-32 48V-8a32 32 0 0 1 64 0v56z', decor.secondary),
      fillPath('M-14 48V0a14 14 0 0 1 28 0v48z', decor.primary),
    ],
    [
      drawCircle(-8, -16, 28, decor.primary),
      fillPath('M-34 16a34 34 0 0 0 68 0z', decor.secondary),
    ],
    [
      fillPath('M0 44q-56-50 0-96q56 46 0 96z', decor.primary),
      strokePath('M0 54V-24', decor.secondary, 3),
    ],
  ];
  return [
    drawRect(-54, -64, 116, 140, SHADOW, 3),
    drawRect(-58, -70, 116, 140, darkenColor(decor.wood, 0.2), 3),
    drawRect(-52, -64, 104, 128, WHITE),
    random.pickOne(motifs),
  ];
}

export function drawSofa({ random, decor }: Scene): Markup {
  const radius = random.pickOne([18, 44]);
  return [
    drawEllipse(0, 0, 280, 16, SHADOW),
    addMirrorImage(strokePath('M205-36l8 34', BRASS, 9)),
    drawRow(3, 146, x =>
      drawRect(x - 75, -205, 150, 140, darkenColor(decor.primary, 0.14), radius),
    ),
    drawRect(-230, -78, 460, 48, darkenColor(decor.primary, 0.22), 12),
    drawRow(3, 142, x => drawRect(x - 70, -104, 140, 44, lightenColor(decor.primary, 0.08), 16)),
    addMirrorImage([
      transformMarkup(
        160,
        -138,
        1,
        rotateMarkup(12, drawRect(-42, -40, 84, 80, decor.secondary, 16)),
      ),
      drawRect(205, -148, 54, 118, decor.primary, 24),
    ]),
  ];
}

export function drawVase({ random, decor }: Scene): Markup {
  return [
    [-26, -9, 8, 25].map(angle => {
      const length = random.nextFloat(84, 120);
      return rotateMarkup(angle, [
        strokePath(`M0-20V${-length}`, '#3f8a5c', 3),
        drawCircle(0, -length, 14, decor.secondary),
        drawCircle(0, -length, 5, WHITE),
      ]);
    }),
    fillPath('M-12-58h24q22 40 6 58h-36q-16-18 6-58z', WHITE),
  ];
}

export function drawRug({ decor }: Scene): Markup {
  const color = lightenColor(decor.secondary, 0.45);
  return [
    drawEllipse(0, 0, 420, 58, color),
    drawEllipse(0, 0, 380, 46, WHITE),
    drawEllipse(0, 0, 368, 42, color),
  ];
}
