import type { Architecture } from '../../geography/cultures';
import { createArray } from '../../lists';
import { LAMPLIGHT, lightenColor, SHADOW } from '../colors';
import type { Scene } from '../scene';
import {
  addMirrorImage,
  type Box,
  CANVAS_WIDTH,
  drawRect,
  fillPath,
  type Markup,
  traceBox,
  transformMarkup,
} from '../svg';

const DOME = 'M-1-370h3l4 36h10v30q66 22 70 104h10v70h44V0H-1z';
const SPIRE = 'M-1-430h2l34 190h10v80l50 44V0H-1z';
const PAGODA =
  'M-1-410h4v70q30 34 76 30l-34 22v32q24 22 60 18l-44 24v34q28 22 68 18l-52 26v36q32 24 78 20l-62 26V0H-1z';
const MOSQUE = 'M-1-310h2q8 30 44 50q56 36 36 100h50v-130h-8v-12h10l10-78l10 78h10v12h-8V0H-1z';
const TELEVISION_TOWER = 'M-1-470h3l4 90q40 8 40 34t-34 36L26 0H-1z';
const STUPA = 'M-1-420h2l16 170h14v22q48 20 52 100h22v40h24V0H-1z';

/** The right half of each silhouette. */
const LANDMARKS: Record<Architecture, string[]> = {
  classic: [DOME, SPIRE],
  mediterranean: [DOME, SPIRE],
  modern: [TELEVISION_TOWER],
  arabesque: [MOSQUE],
  japanese: [PAGODA, TELEVISION_TOWER],
  tropical: [STUPA],
};

const HIGH_RISE_ARCHITECTURES: Architecture[] = ['modern', 'japanese', 'tropical'];
const TOWER_COLORS = ['#4f6f9c', '#6488ad', '#3f5a85', '#8299b8'];
const HOUSE_COLORS = ['#f0d3a8', '#e9b08c', '#f3e4cc', '#dd9778', '#e8c27d'];

function drawWindowGrid({ random, lighting }: Scene, building: Box, wallColor: string): Markup {
  const columnCount = Math.floor((building.width - 12) / 20);
  const outlines = createArray(columnCount * Math.floor(building.height / 30), index => {
    const x = building.x + 11 + (index % columnCount) * 20;
    const y = building.y + 14 + Math.floor(index / columnCount) * 28;
    return random.nextBoolean(0.65) ? traceBox({ x, y, width: 9, height: 14 }) : '';
  });
  return fillPath(
    outlines.join(''),
    lighting.areLampsOn ? LAMPLIGHT : lightenColor(wallColor, 0.5),
  );
}

function drawBuildingRow(scene: Scene, baseY: number, maxHeight: number, haze: number): Markup {
  const { random, tint, architecture } = scene;
  const isHighRise = HIGH_RISE_ARCHITECTURES.includes(architecture);
  const roofColor = tint(architecture === 'classic' ? '#56617d' : '#bd5d40', haze);
  const hasPitchedRoofs = !isHighRise && architecture !== 'arabesque';
  const buildings: Markup[] = [];
  for (let x = -20; x < CANVAS_WIDTH;) {
    const width = random.nextInteger(62, 112);
    const height = Math.round(
      maxHeight * (isHighRise ? random.nextFloat(0.35, 1) : random.nextFloat(0.3, 0.52)),
    );
    const y = baseY - height;
    const color = tint(random.pickOne(isHighRise ? TOWER_COLORS : HOUSE_COLORS), haze);
    buildings.push([
      drawRect(x, y, width + 1, height + 2, color),
      hasPitchedRoofs
        ? fillPath(`M${x - 3} ${y + 1}l18-26h${width - 30}l18 26z`, roofColor)
        : drawRect(x + 14, y - 12, width / 2, 13, color),
      haze < 0.5 && [
        drawWindowGrid(scene, { x, y, width, height }, color),
        drawRect(x + width - 8, y, 8, height, SHADOW),
      ],
    ]);
    x += width;
  }
  return buildings;
}

export function drawSkyline(scene: Scene, baseY: number): Markup {
  const { random, tint, architecture } = scene;
  const landmark = fillPath(random.pickOne(LANDMARKS[architecture]), tint('#5d6796', 0.35));
  return [
    drawBuildingRow(scene, baseY, 340, 0.66),
    transformMarkup(random.nextFloat(260, 940), baseY, 1, addMirrorImage(landmark)),
    drawBuildingRow(scene, baseY, 220, 0.22),
  ];
}
