import { createArray } from '../../lists';
import { darkenColor, HIGHLIGHT, lightenColor, SHADOW, WHITE } from '../colors';
import type { Scene } from '../scene';
import {
  addMirrorImage,
  drawCircle,
  drawEllipse,
  drawRect,
  drawRow,
  fillPath,
  type Markup,
  rotateMarkup,
  strokePath,
  transformMarkup,
} from '../svg';

// Everything is seen from above and centred on the origin. Food fits a plate of radius 200.

export function drawPlate(radius: number, color: string): Markup {
  return [
    drawCircle(radius * 0.06, radius * 0.08, radius, SHADOW),
    drawCircle(0, 0, radius, color),
    drawCircle(0, 0, radius * 0.82, darkenColor(WHITE, 0.06)),
    drawCircle(2, 3, radius * 0.79, WHITE),
  ];
}

function drawBerries({ random }: Scene, count: number, spread: number): Markup {
  // Steps of the golden angle spread the berries evenly.
  return createArray(count, index =>
    rotateMarkup(
      index * 137.5,
      transformMarkup(spread * Math.sqrt((index + 0.5) / count), 0, 1, [
        drawCircle(
          0,
          0,
          random.nextFloat(13, 18),
          random.pickOne(['#dc3a4c', '#3f4a8f', '#e85570']),
        ),
        drawCircle(-4, -4, 4, HIGHLIGHT),
      ]),
    ),
  );
}

export function drawCitrusSlice(color: string): Markup {
  return [
    drawCircle(0, 0, 48, color),
    drawCircle(0, 0, 42, lightenColor(color, 0.75)),
    createArray(8, index =>
      rotateMarkup(index * 45, fillPath('M5 2L38 3A38 38 0 0 1 29 25z', color)),
    ),
  ];
}

function drawCroissant(scene: Scene): Markup {
  const drawSegment = (angle: number, size: number, color: string): Markup =>
    rotateMarkup(angle, drawEllipse(0, -120, size * 0.62, size, color));
  return [
    transformMarkup(0, 84, 1, [
      addMirrorImage([
        drawSegment(62, 28, '#c47a2c'),
        drawSegment(45, 44, '#d68d36'),
        drawSegment(24, 58, '#e3a245'),
      ]),
      drawSegment(0, 70, '#efb65a'),
      drawEllipse(-10, -142, 10, 28, HIGHLIGHT),
    ]),
    transformMarkup(0, 92, 0.9, drawBerries(scene, 6, 36)),
  ];
}

function drawPancakes(scene: Scene): Markup {
  return [
    [14, 0, -12].map(offset => [
      drawCircle(offset, offset, 120, '#f3cf8a'),
      drawCircle(offset, offset, 108, '#dd9c48'),
    ]),
    fillPath('M-80-40q30-70 100-40t50 80t-70 50t-80-90z', '#b56a26'),
    transformMarkup(-8, -8, 1, drawBerries(scene, 9, 58)),
  ];
}

function drawEggsOnToast(): Markup {
  return [
    [-66, 62].map(x =>
      transformMarkup(
        x,
        x / 5 - 14,
        1,
        rotateMarkup(x / 6, [
          drawRect(-60, -74, 120, 148, '#b9772f', 28),
          drawRect(-52, -66, 104, 132, '#9dbf55', 22),
          fillPath('M-44-14q0-44 46-40t42 50t-44 52t-44-62z', '#ffffff'),
          drawCircle(0, -2, 22, '#f7ae24'),
          drawCircle(-7, -9, 6, HIGHLIGHT),
        ]),
      ),
    ),
    drawRow(3, 42, x => [
      drawCircle(x - 14, 108, 19, '#e0452f'),
      drawCircle(x - 19, 102, 5, HIGHLIGHT),
    ]),
  ];
}

function drawFruitPlatter(scene: Scene): Markup {
  const colors = ['#f79a2b', '#8cbf3f', '#f0665a'];
  return [
    [...colors, ...colors].map((color, index) =>
      rotateMarkup(index * 60, transformMarkup(98, 0, 1.05, drawCitrusSlice(color))),
    ),
    drawBerries(scene, 8, 42),
  ];
}

function drawSushi(): Markup {
  return [
    drawRow(3, 80, (x, index) => [
      drawRect(x - 31, -108, 62, 116, '#ece4d4', 28),
      drawRect(x - 27, -114, 54, 122, index === 1 ? '#d9434f' : '#f58a55', 20),
      strokePath(`M${x - 18}-78l36-14m-36 44l36-14m-36 44l36-14`, HIGHLIGHT, 4),
    ]),
    drawRow(3, 80, x => [
      drawCircle(x, 66, 36, '#24382f'),
      drawCircle(x, 66, 29, '#ffffff'),
      drawCircle(x, 66, 13, '#86b84a'),
    ]),
  ];
}

export function drawDishes(scene: Scene, count: number): Markup[] {
  const dishes = [drawCroissant, drawPancakes, drawEggsOnToast, drawFruitPlatter];
  if (scene.architecture === 'japanese') dishes.splice(0, 1, drawSushi);
  return scene.random.pickMany(dishes, count).map(drawDish => drawDish(scene));
}

export function drawCup({ architecture }: Scene, saucerColor: string): Markup {
  return [
    drawCircle(8, 10, 96, SHADOW),
    drawCircle(0, 0, 96, saucerColor),
    drawCircle(6, 8, 68, SHADOW),
    rotateMarkup(30, drawRect(56, -12, 48, 24, WHITE, 12)),
    drawCircle(0, 0, 68, WHITE),
    drawCircle(0, 0, 57, architecture === 'japanese' ? '#86a845' : '#a8672f'),
    fillPath('M0 32C-58-6-24-46 0-18C24-46 58-6 0 32z', '#fbeed7'),
  ];
}
