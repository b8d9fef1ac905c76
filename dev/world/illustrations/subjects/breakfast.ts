import { createArray } from '../../lists';
import { BRASS, HIGHLIGHT, lightenColor, setOpacity, SHADOW, WHITE } from '../colors';
import { drawCitrusSlice, drawCup, drawDishes, drawPlate } from '../parts/dishes';
import { drawLeafFan } from '../parts/plants';
import type { Scene } from '../scene';
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  drawCircle,
  drawRect,
  drawRow,
  fillPath,
  type Markup,
  rotateMarkup,
  strokePath,
  transformMarkup,
} from '../svg';

/** Half the side of a square that covers the canvas at any rotation. */
const TABLE_EXTENT = 760;

function drawTable({ random, decor }: Scene): Markup {
  const fillTable = (color: string): Markup =>
    drawRect(-TABLE_EXTENT, -TABLE_EXTENT, TABLE_EXTENT * 2, TABLE_EXTENT * 2, color);
  const drawStripes = (width: number, color: string): Markup =>
    drawRow(13, 120, x => drawRect(x, -TABLE_EXTENT, width, TABLE_EXTENT * 2, color));
  const gingham = drawStripes(60, setOpacity(decor.primary, 0.25));
  return random.pickOne([
    [fillTable(WHITE), gingham, rotateMarkup(90, gingham)],
    [fillTable(decor.wood), rotateMarkup(90, drawStripes(4, SHADOW))],
    [fillTable(lightenColor(decor.primary, 0.15)), drawStripes(6, HIGHLIGHT)],
    fillTable(decor.wall),
  ]);
}

function drawCutlery({ decor }: Scene): Markup {
  return [
    drawRect(-326, -150, 100, 320, lightenColor(decor.secondary, 0.3), 6),
    strokePath('M-276 140V-50m-18-66v46q18 30 36 0v-46m-18 0v60', BRASS, 8),
    fillPath('M252 146V-124q34 30 26 140h-14v130z', BRASS),
  ];
}

function drawJuice(color: string): Markup {
  return [
    drawCircle(10, 14, 64, SHADOW),
    drawCircle(0, 0, 64, setOpacity(WHITE, 0.8)),
    drawCircle(0, 0, 54, color),
    transformMarkup(44, -40, 0.7, drawCitrusSlice(color)),
  ];
}

function drawBlossom(): Markup {
  return [
    createArray(5, index =>
      rotateMarkup(index * 72, fillPath('M0 0q-34-40 0-56q30 18 0 56z', WHITE)),
    ),
    drawCircle(0, 0, 10, '#f7c440'),
  ];
}

export function drawBreakfast(scene: Scene): Markup {
  const { random, decor } = scene;
  const rimColor = random.pickOne([WHITE, decor.primary, decor.secondary]);
  const [mainDish = false, sideDish = false] = drawDishes(scene, 2);
  return [
    transformMarkup(
      CANVAS_WIDTH / 2,
      CANVAS_HEIGHT / 2,
      1,
      rotateMarkup(random.nextFloat(-22, 22), [
        drawTable(scene),
        transformMarkup(-20, 50, 1, [
          drawCutlery(scene),
          transformMarkup(0, 0, 1.08, [drawPlate(200, rimColor), mainDish]),
        ]),
        transformMarkup(-380, -250, 0.68, [drawPlate(200, rimColor), sideDish]),
        transformMarkup(250, -220, 1.1, drawCup(scene, decor.secondary)),
        transformMarkup(400, 60, 1, drawJuice(random.pickOne(['#f9a826', '#f2705a']))),
        transformMarkup(-40, -270, 0.9, drawBlossom()),
        transformMarkup(-450, 130, 0.7, drawBlossom()),
      ]),
    ),
    transformMarkup(
      CANVAS_WIDTH + 10,
      CANVAS_HEIGHT + 20,
      1.2,
      drawLeafFan(scene, [-80, -10, -60, -35]),
    ),
  ];
}
