import { createArray } from '../../lists';
import { darkenColor, lightenColor, SHADOW } from '../colors';
import { drawShrub } from '../parts/plants';
import type { Scene } from '../scene';
import {
  addMirrorImage,
  drawRect,
  drawRow,
  fillPath,
  type Markup,
  strokePath,
  traceBox,
  traceRoundArch,
  transformMarkup,
} from '../svg';
import { drawAwning, drawDoor, drawHotelSign, drawRailing, pickGlassColor } from './elements';

const BAY_WIDTH = 96;
const FLOOR_HEIGHT = 104;
const GROUND_FLOOR_HEIGHT = 160;

function drawMansardRoof(scene: Scene, bayCount: number, trimColor: string): Markup {
  const { random, tint, decor } = scene;
  const halfWidth = (bayCount * BAY_WIDTH) / 2 + 20;
  const color = tint(random.pickOne(['#4a5572', '#3f7d78', '#96493c', '#39405a']));
  return [
    addMirrorImage(drawRect(halfWidth - 100, -112, 30, 40, tint('#b5694d'))),
    fillPath(`M${-halfWidth} 0l38-84H${halfWidth - 38}l38 84z`, color),
    random.nextBoolean() && [
      fillPath('M-76 0C-76-110-40-136 0-142C40-136 76-110 76 0z', darkenColor(color, 0.14)),
      strokePath('M0-140v-46', color, 4),
      fillPath('M2-186l42 12l-42 12z', tint(decor.primary)),
    ],
    drawRow(bayCount, BAY_WIDTH * 0.92, x => [
      fillPath(traceRoundArch({ x: x - 20, y: -64, width: 40, height: 56 }), trimColor),
      fillPath(traceRoundArch({ x: x - 13, y: -57, width: 26, height: 42 }), pickGlassColor(scene)),
    ]),
    drawRect(-halfWidth - 8, -8, halfWidth * 2 + 16, 14, trimColor),
  ];
}

export function drawTownhouse(scene: Scene): Markup {
  const { random, tint, decor, landscape } = scene;
  const bayCount = random.pickOne([3, 5, 5, 7]);
  const floorCount = random.nextInteger(1, 2) + (landscape === 'city' ? 1 : 0);
  const width = bayCount * BAY_WIDTH + 32;
  const height = GROUND_FLOOR_HEIGHT + floorCount * FLOOR_HEIGHT + 10;
  const wallColor = tint(decor.exterior);
  const trimColor = tint(lightenColor(decor.exterior, 0.7));
  const baseColor = random.pickOne([
    darkenColor(wallColor, 0.1),
    darkenColor(tint(decor.primary), 0.2),
  ]);
  const traceWindow = random.pickOne([traceBox, traceRoundArch]);
  const hasFlowerBoxes = random.nextBoolean();

  const drawFloor = (): Markup => [
    drawRow(bayCount, BAY_WIDTH, x => {
      const outline = traceWindow({ x: x - 22, y: -84, width: 44, height: 76 });
      return [
        fillPath(outline, pickGlassColor(scene)),
        strokePath(`${outline}M${x}-84v76m-22-50h44`, trimColor, 4),
        hasFlowerBoxes
          ? transformMarkup(x, -4, 0.4, drawShrub(scene))
          : drawRailing(scene, x, -6, 62),
      ];
    }),
    drawRect(-width / 2, 0, width, 9, SHADOW),
    drawRect(-width / 2 - 5, -5, width + 10, 8, trimColor),
  ];

  return [
    drawRect(-width / 2, -height, width, height, wallColor),
    drawRect(-width / 2, -GROUND_FLOOR_HEIGHT, width, GROUND_FLOOR_HEIGHT, baseColor),
    transformMarkup(0, -height, 1, drawMansardRoof(scene, bayCount, trimColor)),
    createArray(floorCount, floor =>
      transformMarkup(0, -GROUND_FLOOR_HEIGHT - floor * FLOOR_HEIGHT, 1, drawFloor()),
    ),
    drawRow(
      bayCount,
      BAY_WIDTH,
      x =>
        x !== 0 && [
          drawRect(x - 32, -96, 64, 78, pickGlassColor(scene), 3),
          transformMarkup(x, -108, 0.9, drawAwning(scene, 5)),
        ],
    ),
    drawDoor(scene, traceRoundArch({ x: -36, y: -102, width: 72, height: 102 }), 102),
    transformMarkup(0, -132, 0.85, drawHotelSign(scene)),
  ];
}
