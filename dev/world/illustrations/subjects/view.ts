import { createArray } from '../../lists';
import { drawBungalows } from '../buildings/bungalow';
import { darkenColor, HIGHLIGHT, SAND, SHADOW, WHITE } from '../colors';
import { drawBackdrop, drawHill } from '../parts/backdrop';
import { drawLounger, drawParasol, drawStreetLamp } from '../parts/outdoorFurniture';
import { drawShrub, drawTree } from '../parts/plants';
import { drawSailingBoat } from '../parts/water';
import type { Scene } from '../scene';
import {
  CANVAS_WIDTH,
  drawEllipse,
  drawRect,
  drawRow,
  fillPath,
  type Markup,
  strokePath,
  transformMarkup,
} from '../svg';

const HORIZON_Y = 500;

function drawFramingTrees(scene: Scene): Markup {
  const { random } = scene;
  return [90, 230, 1090].map(x => [
    transformMarkup(x + random.nextFloat(-40, 40), 790, random.nextFloat(1, 1.55), drawTree(scene)),
    transformMarkup(x, 810, 1.3, drawShrub(scene)),
  ]);
}

function drawBridge(scene: Scene): Markup {
  const color = scene.tint(scene.random.pickOne(['#e3cba6', '#c9785a', '#d9d4cf']));
  const arches = createArray(4, index => `M${-570 + index * 300} 120a120 92 0 0 1 240 0z`);
  return transformMarkup(CANVAS_WIDTH / 2, 590, 1, [
    drawRow(5, 300, x => [
      drawEllipse(x, 132, 70, 16, SHADOW),
      transformMarkup(x, 0, 0.55, drawStreetLamp(scene)),
    ]),
    fillPath(`M-600 0H600V120H-600z${arches.join('')}`, color),
    drawRect(-600, -8, CANVAS_WIDTH, 16, darkenColor(color, 0.18)),
  ]);
}

function drawWaterfront(scene: Scene): Markup {
  return [
    transformMarkup(scene.random.nextFloat(480, 800), 650, 1, drawSailingBoat(scene)),
    drawHill(scene, 760, 24, scene.tint('#4f9a58')),
    drawFramingTrees(scene),
  ];
}

function drawBeach(scene: Scene): Markup {
  const { random, tint } = scene;
  return [
    drawHill(scene, 625, 22, HIGHLIGHT),
    drawHill(scene, 655, 16, tint(WHITE)),
    drawHill(scene, 676, 14, tint(SAND)),
    transformMarkup(random.nextFloat(520, 760), 750, 1.1, [
      drawParasol(scene),
      transformMarkup(-110, 8, 1, drawLounger(scene)),
    ]),
    drawFramingTrees(scene),
  ];
}

function drawBalloon({ tint, decor }: Scene): Markup {
  return [
    strokePath('M-16 84l6 30M16 84l-6 30', tint(decor.wood), 2),
    drawRect(-13, 110, 26, 20, tint(decor.wood), 4),
    fillPath('M-18 86C-120 0-70-84 0-84S120 0 18 86z', tint(decor.primary)),
    fillPath('M-10 86C-66 0-42-84 0-84S66 0 10 86z', tint(WHITE)),
    fillPath('M-4 86C-22 0-16-84 0-84S22 0 4 86z', tint(decor.secondary)),
  ];
}

function drawFields(scene: Scene, colors: string[]): Markup {
  return [
    scene.random
      .pickMany(colors, 5)
      .map((color, index) => drawHill(scene, 565 + index * 48, 34, scene.tint(color))),
    drawFramingTrees(scene),
  ];
}

function drawForeground(scene: Scene): Markup {
  const { random } = scene;
  switch (scene.landscape) {
    case 'city':
      return random.pickOne([drawBridge, drawWaterfront])(scene);
    case 'mountain':
      return drawWaterfront(scene);
    case 'beach':
      return drawBeach(scene);
    case 'lagoon':
      return random.nextBoolean()
        ? drawBeach(scene)
        : transformMarkup(random.nextFloat(480, 720), 660, 0.7, drawBungalows(scene));
    case 'jungle':
      return drawFields(scene, ['#8fcb55', '#4fa653', '#b5d95f', '#3a9159', '#6fbb52']);
    case 'countryside':
      return [
        transformMarkup(
          random.nextFloat(420, 820),
          random.nextFloat(170, 260),
          1,
          drawBalloon(scene),
        ),
        drawFields(scene, ['#e9c95a', '#7fb356', '#9a86c9', '#5c9c55', '#c5cf62', '#e0a84c']),
      ];
  }
}

export function drawView(scene: Scene): Markup {
  return [drawBackdrop(scene, HORIZON_Y), drawForeground(scene)];
}
