import { createArray } from '../../lists';
import { darkenColor, lightenColor, setOpacity, SHADOW, WHITE } from '../colors';
import type { Scene } from '../scene';
import {
  type Box,
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  drawGradientBand,
  drawRect,
  fillPath,
  type Markup,
  strokePath,
  traceBox,
  tracePointedArch,
  traceRoundArch,
} from '../svg';
import { drawBackdrop } from './backdrop';

export const FLOOR_Y = 620;

const MAX_ARCH_WIDTH = 360;
const FLOOR_ROWS_Y = [FLOOR_Y, 650, 688, 737, CANVAS_HEIGHT];

/** Where the floor line `column` (0 is the middle one) is at height `y`, in perspective. */
function getFloorX(column: number, y: number): number {
  return CANVAS_WIDTH / 2 + column * (90 + (y - FLOOR_Y) * 0.45);
}

export function drawPlankFloor({ decor }: Scene): Markup {
  const joints = createArray(15, index => {
    return `M${getFloorX(index - 7, FLOOR_Y)} ${FLOOR_Y}L${getFloorX(index - 7, CANVAS_HEIGHT)} ${CANVAS_HEIGHT}`;
  });
  return [
    drawGradientBand(FLOOR_Y, CANVAS_HEIGHT, [
      darkenColor(decor.wood, 0.1),
      lightenColor(decor.wood, 0.2),
    ]),
    strokePath(joints.join(''), SHADOW, 2),
  ];
}

export function drawChequeredFloor({ decor }: Scene): Markup {
  const tiles = FLOOR_ROWS_Y.slice(1).flatMap((bottom, row) => {
    const top = FLOOR_ROWS_Y[row] ?? FLOOR_Y;
    return createArray(8, index => {
      const column = index * 2 - 8 + (row % 2);
      return `M${getFloorX(column, top)} ${top}H${getFloorX(column + 1, top)}L${getFloorX(column + 1, bottom)} ${bottom}H${getFloorX(column, bottom)}z`;
    });
  });
  return [
    drawGradientBand(FLOOR_Y, CANVAS_HEIGHT, ['#e4dacb', WHITE]),
    fillPath(tiles.join(''), setOpacity(darkenColor(decor.primary, 0.4), 0.65)),
  ];
}

function traceWindow({ architecture }: Scene, box: Box): string {
  if (box.width > MAX_ARCH_WIDTH) return traceBox(box);
  if (architecture === 'arabesque') return tracePointedArch(box);
  const isArched = architecture === 'classic' || architecture === 'mediterranean';
  return isArched ? traceRoundArch(box) : traceBox(box);
}

function traceMullions({ x, y, width, height }: Box): string {
  const paneCount = width > MAX_ARCH_WIDTH ? 3 : 2;
  return createArray(
    paneCount - 1,
    index => `M${x + ((index + 1) * width) / paneCount} ${y + 4}v${height - 4}`,
  ).join('');
}

/** Draws the back wall, with the landscape visible through `windows`. */
export function drawWall(scene: Scene, windows: Box[]): Markup {
  const { random, decor } = scene;
  const openings = windows.map(box => traceWindow(scene, box)).join('');
  const frameColor = random.pickOne([WHITE, darkenColor(decor.wood, 0.45)]);
  const wall = traceBox({ x: 0, y: 0, width: CANVAS_WIDTH, height: FLOOR_Y });
  return [
    drawBackdrop(scene, 420),
    fillPath(wall + openings, decor.wall),
    drawRect(0, 0, CANVAS_WIDTH, 26, lightenColor(decor.wall, 0.3)),
    drawRect(0, 26, CANVAS_WIDTH, 6, SHADOW),
    drawRect(0, FLOOR_Y - 22, CANVAS_WIDTH, 23, lightenColor(decor.wall, 0.4)),
    strokePath(windows.map(traceMullions).join(''), frameColor, 6),
    strokePath(openings, frameColor, 14),
  ];
}

export function drawCurtains({ random, decor }: Scene, { x, y, width }: Box): Markup {
  const color = random.pickOne([decor.secondary, WHITE, lightenColor(decor.primary, 0.25)]);
  const top = y - 30;
  return [
    strokePath(`M${x - 66} ${top}h${width + 132}`, darkenColor(decor.wood, 0.45), 7),
    [x - 56, x + width - 22].map(left =>
      createArray(4, fold =>
        drawRect(
          left + fold * 19,
          top,
          21,
          FLOOR_Y - top - 6,
          darkenColor(color, (fold % 2) * 0.09),
          10,
        ),
      ),
    ),
  ];
}
