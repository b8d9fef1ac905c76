import { createArray } from '../../lists';
import { darken, HIGHLIGHT, lighten, SHADOW, WHITE } from '../colors';
import type { Scene } from '../scene';
import {
  addMirrorImage,
  circle,
  drawRow,
  ellipse,
  type Markup,
  path,
  placeAt,
  rect,
  rotateBy,
  stroke,
} from '../svg';

// Everything is seen from above and centred on the origin. Food fits a plate of radius 200.

export function drawPlate(radius: number, color: string): Markup {
  return [
    circle(radius * 0.06, radius * 0.08, radius, SHADOW),
    circle(0, 0, radius, color),
    circle(0, 0, radius * 0.82, darken(WHITE, 0.06)),
    circle(2, 3, radius * 0.79, WHITE),
  ];
}

function drawBerries({ random }: Scene, count: number, spread: number): Markup {
  // Steps of the golden angle spread the berries evenly.
  return createArray(count, index =>
    rotateBy(
      index * 137.5,
      placeAt(spread * Math.sqrt((index + 0.5) / count), 0, 1, [
        circle(0, 0, random.nextFloat(13, 18), random.pickOne(['#dc3a4c', '#3f4a8f', '#e85570'])),
        circle(-4, -4, 4, HIGHLIGHT),
      ]),
    ),
  );
}

export function drawCitrusSlice(color: string): Markup {
  return [
    circle(0, 0, 48, color),
    circle(0, 0, 42, lighten(color, 0.75)),
    createArray(8, index => rotateBy(index * 45, path('M5 2L38 3A38 38 0 0 1 29 25z', color))),
  ];
}

function drawCroissant(scene: Scene): Markup {
  const drawSegment = (angle: number, size: number, color: string): Markup =>
    rotateBy(angle, ellipse(0, -120, size * 0.62, size, color));
  return [
    placeAt(0, 84, 1, [
      addMirrorImage([
        drawSegment(62, 28, '#c47a2c'),
        drawSegment(45, 44, '#d68d36'),
        drawSegment(24, 58, '#e3a245'),
      ]),
      drawSegment(0, 70, '#efb65a'),
      ellipse(-10, -142, 10, 28, HIGHLIGHT),
    ]),
    placeAt(0, 92, 0.9, drawBerries(scene, 6, 36)),
  ];
}

function drawPancakes(scene: Scene): Markup {
  return [
    [14, 0, -12].map(offset => [
      circle(offset, offset, 120, '#f3cf8a'),
      circle(offset, offset, 108, '#dd9c48'),
    ]),
    path('M-80-40q30-70 100-40t50 80t-70 50t-80-90z', '#b56a26'),
    placeAt(-8, -8, 1, drawBerries(scene, 9, 58)),
  ];
}

function drawEggsOnToast(): Markup {
  return [
    [-66, 62].map(x =>
      placeAt(
        x,
        x / 5 - 14,
        1,
        rotateBy(x / 6, [
          rect(-60, -74, 120, 148, '#b9772f', 28),
          rect(-52, -66, 104, 132, '#9dbf55', 22),
          path('M-44-14q0-44 46-40t42 50t-44 52t-44-62z', '#ffffff'),
          circle(0, -2, 22, '#f7ae24'),
          circle(-7, -9, 6, HIGHLIGHT),
        ]),
      ),
    ),
    drawRow(3, 42, x => [circle(x - 14, 108, 19, '#e0452f'), circle(x - 19, 102, 5, HIGHLIGHT)]),
  ];
}

function drawFruitPlatter(scene: Scene): Markup {
  const colors = ['#f79a2b', '#8cbf3f', '#f0665a'];
  return [
    [...colors, ...colors].map((color, index) =>
      rotateBy(index * 60, placeAt(98, 0, 1.05, drawCitrusSlice(color))),
    ),
    drawBerries(scene, 8, 42),
  ];
}

function drawSushi(): Markup {
  return [
    drawRow(3, 80, (x, index) => [
      rect(x - 31, -108, 62, 116, '#ece4d4', 28),
      rect(x - 27, -114, 54, 122, index === 1 ? '#d9434f' : '#f58a55', 20),
      stroke(`M${x - 18}-78l36-14m-36 44l36-14m-36 44l36-14`, HIGHLIGHT, 4),
    ]),
    drawRow(3, 80, x => [
      circle(x, 66, 36, '#24382f'),
      circle(x, 66, 29, '#ffffff'),
      circle(x, 66, 13, '#86b84a'),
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
    circle(8, 10, 96, SHADOW),
    circle(0, 0, 96, saucerColor),
    circle(6, 8, 68, SHADOW),
    rotateBy(30, rect(56, -12, 48, 24, WHITE, 12)),
    circle(0, 0, 68, WHITE),
    circle(0, 0, 57, architecture === 'japanese' ? '#86a845' : '#a8672f'),
    path('M0 32C-58-6-24-46 0-18C24-46 58-6 0 32z', '#fbeed7'),
  ];
}
