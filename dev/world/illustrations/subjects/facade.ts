import type { Architecture } from '../../geography/cultures';
import { drawBungalows } from '../buildings/bungalow';
import { drawChalet } from '../buildings/chalet';
import { drawPavilion } from '../buildings/pavilion';
import { drawRiad } from '../buildings/riad';
import { drawRyokan } from '../buildings/ryokan';
import { drawTower } from '../buildings/tower';
import { drawTownhouse } from '../buildings/townhouse';
import { drawVilla } from '../buildings/villa';
import { lightenColor, SAND, SHADOW } from '../colors';
import { drawBackdrop, drawHill } from '../parts/backdrop';
import { drawStreetLamp } from '../parts/outdoorFurniture';
import { drawShrub, drawTree } from '../parts/plants';
import { drawSailingBoat } from '../parts/water';
import type { Scene } from '../scene';
import {
  addMirrorImage,
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  drawGradientBand,
  drawRect,
  fillPath,
  type Markup,
  strokePath,
  transformMarkup,
} from '../svg';

type DrawBuilding = (scene: Scene) => Markup;

const GROUND_Y = 712;

const CITY_BUILDINGS: Record<Architecture, DrawBuilding[]> = {
  classic: [drawTownhouse, drawTownhouse, drawTownhouse, drawTower],
  modern: [drawTower, drawTower, drawTownhouse],
  mediterranean: [drawVilla, drawVilla, drawTownhouse],
  arabesque: [drawRiad, drawRiad, drawTower],
  japanese: [drawRyokan, drawTower],
  tropical: [drawTower, drawVilla],
};

const RURAL_BUILDINGS: Record<Architecture, DrawBuilding[]> = {
  classic: [drawTownhouse, drawChalet],
  modern: [drawTower, drawPavilion, drawVilla],
  mediterranean: [drawVilla, drawVilla, drawPavilion],
  arabesque: [drawRiad, drawRiad, drawPavilion],
  japanese: [drawRyokan],
  tropical: [drawBungalows, drawBungalows, drawPavilion, drawVilla],
};

function pickBuilding({ random, landscape, architecture }: Scene): DrawBuilding {
  if (landscape === 'mountain') return drawChalet;
  return random.pickOne((landscape === 'city' ? CITY_BUILDINGS : RURAL_BUILDINGS)[architecture]);
}

function drawGround(scene: Scene): Markup {
  const { landscape, tint } = scene;
  if (landscape === 'city') {
    return [
      drawGradientBand(660, 760, [tint('#c9bcae'), tint('#e9dfd0')]),
      drawRect(0, 756, CANVAS_WIDTH, 44, tint('#5b6078')),
      drawRect(0, 752, CANVAS_WIDTH, 9, tint('#f4eee4')),
    ];
  }
  return [
    drawHill(scene, 630, 14, tint(landscape === 'beach' ? SAND : '#7dba5f')),
    drawHill(scene, 740, 14, tint(landscape === 'beach' ? '#efd3a0' : '#62a656')),
    fillPath(`M550 ${GROUND_Y}h100L740 ${CANVAS_HEIGHT}H460z`, tint('#f7ecd6')),
  ];
}

function drawOverwaterFacade(scene: Scene): Markup {
  const { random, tint, decor } = scene;
  const jetty = [
    fillPath('M-54-44H54L250 352H-250z', lightenColor(tint(decor.wood), 0.3)),
    strokePath('M-64-22H64M-78 6H78M-96 42H96M-118 88H118M-148 150H148M-188 230H188', SHADOW, 3),
  ];
  return [
    drawBackdrop(scene, 470),
    transformMarkup(random.nextFloat(500, 700), 620, random.nextFloat(0.55, 0.85), [
      random.pickOne([drawBungalows, drawBungalows, drawPavilion])(scene),
      random.nextBoolean(0.6) ? jetty : transformMarkup(260, 170, 1, drawSailingBoat(scene)),
    ]),
  ];
}

export function drawFacade(scene: Scene): Markup {
  const { random, landscape } = scene;
  if (landscape === 'lagoon') return drawOverwaterFacade(scene);
  const isInCity = landscape === 'city';
  return [
    drawBackdrop(scene, isInCity ? 660 : 520),
    drawGround(scene),
    transformMarkup(CANVAS_WIDTH / 2, GROUND_Y, 1, [
      transformMarkup(0, 0, random.nextFloat(0.96, 1.08), pickBuilding(scene)(scene)),
      [-1, 1].map(side =>
        transformMarkup(
          side * random.nextFloat(400, 510),
          24,
          random.nextFloat(0.95, 1.3),
          drawTree(scene),
        ),
      ),
      addMirrorImage(
        isInCity
          ? transformMarkup(random.nextFloat(250, 350), 32, 0.9, drawStreetLamp(scene))
          : [170, 330].map(x =>
              transformMarkup(x, 26, random.nextFloat(0.6, 0.95), drawShrub(scene)),
            ),
      ),
    ]),
  ];
}
