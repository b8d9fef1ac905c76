import { darkenColor, lightenColor, mixColors, setOpacity, SHADOW, WHITE } from '../colors';
import {
  drawNightstand,
  drawPendantLamp,
  drawPrint,
  drawRug,
  drawTableLamp,
  drawVase,
} from '../parts/furniture';
import { drawCurtains, drawPlankFloor, drawWall, FLOOR_Y } from '../parts/interior';
import { drawPottedPlant } from '../parts/plants';
import type { Scene } from '../scene';
import {
  addMirrorImage,
  CANVAS_WIDTH,
  drawEllipse,
  drawRect,
  drawRow,
  fillPath,
  type Markup,
  strokePath,
  traceRoundArch,
  transformMarkup,
} from '../svg';

// The parts of the bed share an origin: on the floor, at the middle of the headboard.

function drawHeadboard({ random, decor }: Scene): Markup {
  const color = darkenColor(decor.primary, 0.12);
  return random.pickOne([
    drawRow(8, 52, (x, index) =>
      drawRect(x - 27, -250, 54, 230, darkenColor(color, (index % 2) * 0.1), 26),
    ),
    fillPath('M-208-20V-190q0-36 50-40q158-90 316 0q50 4 50 40V-20z', color),
    [
      drawRect(-210, -240, 420, 220, darkenColor(decor.wood, 0.2), 46),
      drawRect(-196, -226, 392, 200, lightenColor(decor.wood, 0.35), 36),
      drawRow(15, 24, x => strokePath(`M${x}-218v190`, SHADOW, 3)),
    ],
    [
      drawRect(-212, -236, 424, 216, color, 14),
      drawRow(6, 66, x => drawEllipse(x, -206, 5, 5, SHADOW)),
    ],
  ]);
}

function drawBed(scene: Scene): Markup {
  const { random, decor } = scene;
  const [throwColor, cushionColor] = random.pickOne<[string, string]>([
    [decor.primary, decor.secondary],
    [decor.secondary, decor.primary],
  ]);
  return [
    drawHeadboard(scene),
    drawEllipse(0, 110, 290, 20, SHADOW),
    addMirrorImage(drawRect(214, 90, 18, 22, darkenColor(decor.wood, 0.45), 4)),
    addMirrorImage([
      drawRect(10, -168, 172, 90, '#e9e2d8', 26),
      drawRect(16, -150, 160, 74, WHITE, 24),
    ]),
    fillPath('M-196-90H196L256 10v76q0 14-14 14H-242q-14 0-14-14V10z', WHITE),
    addMirrorImage(drawRect(34, -134, 92, 68, cushionColor, 16)),
    random.nextBoolean() && drawRect(-52, -104, 104, 44, throwColor, 20),
    strokePath('M-214-54H214', '#e9e2d8', 5),
    fillPath('M-234-30H234L260 10v62H-260V10z', throwColor),
    random.nextBoolean() && strokePath('M-256 46H256M-256 58H256', setOpacity(WHITE, 0.6), 4),
    fillPath('M-258 12H258v74q0 14-16 14H-242q-16 0-16-14z', SHADOW),
  ];
}

function drawCanopy({ decor }: Scene): Markup {
  return [
    addMirrorImage(fillPath('M236-440H110Q140-230 222-150L206 0h30z', setOpacity(WHITE, 0.75))),
    strokePath('M-238 0V-440H238V0', darkenColor(decor.wood, 0.4), 12),
  ];
}

function drawFeatureWall(scene: Scene): Markup {
  const { random, decor } = scene;
  const paintColor = mixColors(decor.wall, decor.secondary, 0.4);
  const panel = random.pickOne([
    fillPath(traceRoundArch({ x: -260, y: -540, width: 520, height: 518 }), paintColor),
    drawRow(21, 26, x => drawRect(x - 9, -588, 18, 566, lightenColor(decor.wood, 0.1))),
    drawRow(9, 64, x =>
      drawRect(x - 16, -588, 32, 566, mixColors(decor.wall, decor.primary, 0.14)),
    ),
    strokePath('M-270-520h540v460h-540zM-254-504h508v428h-508z', lightenColor(decor.wall, 0.35), 4),
  ]);
  return [
    panel,
    drawRow(random.nextInteger(1, 3), 138, x => transformMarkup(x, -375, 0.95, drawPrint(scene))),
  ];
}

function drawBedWithNightstands(scene: Scene): Markup {
  const { random, landscape } = scene;
  const lamp = random.nextBoolean(0.6)
    ? transformMarkup(280, -88, 1, drawTableLamp(scene))
    : [
        transformMarkup(280, -FLOOR_Y, 1, drawPendantLamp(scene, 340)),
        transformMarkup(280, -88, 0.7, drawVase(scene)),
      ];
  return [
    transformMarkup(0, 112, 1, drawRug(scene)),
    addMirrorImage([transformMarkup(280, 30, 1, drawNightstand(scene)), lamp]),
    random.nextBoolean(landscape === 'city' ? 0.1 : 0.4) && drawCanopy(scene),
    drawBed(scene),
  ];
}

function drawRoomWithPanorama(scene: Scene): Markup {
  const window = { x: 170, y: 90, width: 860, height: 440 };
  return [
    drawWall(scene, [window]),
    drawPlankFloor(scene),
    drawCurtains(scene, window),
    transformMarkup(CANVAS_WIDTH / 2, FLOOR_Y + 24, 0.92, drawBedWithNightstands(scene)),
    transformMarkup(1090, 710, 1.1, drawPottedPlant(scene)),
  ];
}

function drawRoomWithSideWindow(scene: Scene): Markup {
  const window = { x: 840, y: 110, width: 280, height: 430 };
  return [
    drawWall(scene, [window]),
    drawPlankFloor(scene),
    drawCurtains(scene, window),
    transformMarkup(470, FLOOR_Y, 1, [drawFeatureWall(scene), drawBedWithNightstands(scene)]),
    transformMarkup(scene.random.pickOne([60, 1080]), 720, 1.1, drawPottedPlant(scene)),
  ];
}

function drawRoomBetweenWindows(scene: Scene): Markup {
  return [
    drawWall(
      scene,
      [70, 920].map(x => ({ x, y: 110, width: 210, height: 420 })),
    ),
    drawPlankFloor(scene),
    transformMarkup(CANVAS_WIDTH / 2, FLOOR_Y, 1, [
      drawFeatureWall(scene),
      drawBedWithNightstands(scene),
    ]),
    transformMarkup(110, 720, 1, drawPottedPlant(scene)),
  ];
}

export function drawRoom(scene: Scene): Markup {
  return scene.random.pickOne([
    drawRoomWithPanorama,
    drawRoomWithSideWindow,
    drawRoomBetweenWindows,
  ])(scene);
}
