import type { Illustration, Subject } from './illustrationUrl';
import { createScene, type Scene } from './scene';
import { drawBreakfast } from './subjects/breakfast';
import { drawFacade } from './subjects/facade';
import { drawLobby } from './subjects/lobby';
import { drawPool } from './subjects/pool';
import { drawRoom } from './subjects/room';
import { drawView } from './subjects/view';
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  createDocument,
  flipHorizontally,
  type Markup,
  transformMarkup,
} from './svg';

interface SubjectSettings {
  draw: (scene: Scene) => Markup;
  maxZoom: number;
  hasLettering?: boolean;
}

const SUBJECT_SETTINGS: Record<Subject, SubjectSettings> = {
  facade: { draw: drawFacade, maxZoom: 1.5, hasLettering: true },
  room: { draw: drawRoom, maxZoom: 1.35 },
  pool: { draw: drawPool, maxZoom: 1.3 },
  lobby: { draw: drawLobby, maxZoom: 1.3 },
  breakfast: { draw: drawBreakfast, maxZoom: 1.15 },
  view: { draw: drawView, maxZoom: 1.1 },
};

/** Zooms in by a random amount, so that pictures with the same layout are framed differently. */
function cropRandomly({ random }: Scene, picture: Markup, maxZoom: number): Markup {
  const zoom = 1 + (maxZoom - 1) * random.nextFloat() ** 1.5;
  const x = CANVAS_WIDTH * (1 - zoom) * random.nextFloat(0.2, 0.8);
  const y = CANVAS_HEIGHT * (1 - zoom) * random.nextFloat(0.75, 0.9);
  return transformMarkup(x, y, zoom, picture);
}

/** Returns an SVG document. It uses no filters or fonts, so that rasterising it is cheap. */
export function drawIllustration(illustration: Illustration): string {
  const scene = createScene(illustration);
  const { draw, maxZoom, hasLettering } = SUBJECT_SETTINGS[illustration.subject];
  const picture = cropRandomly(scene, draw(scene), maxZoom);
  const isFlipped = !hasLettering && scene.random.nextBoolean();
  const content = isFlipped
    ? transformMarkup(CANVAS_WIDTH, 0, 1, flipHorizontally(picture))
    : picture;
  return createDocument(content);
}
