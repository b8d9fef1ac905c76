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
  placeAt,
} from './svg';

const DRAW_SUBJECT: Record<Subject, (scene: Scene) => Markup> = {
  facade: drawFacade,
  room: drawRoom,
  pool: drawPool,
  lobby: drawLobby,
  breakfast: drawBreakfast,
  view: drawView,
};

/** Returns an SVG document. It uses no filters or fonts, so that rasterising it is cheap. */
export function drawIllustration(illustration: Illustration): string {
  const scene = createScene(illustration);
  const picture = DRAW_SUBJECT[illustration.subject](scene);
  // A façade has lettering, which must not be reversed.
  const isFlipped = illustration.subject !== 'facade' && scene.random.nextBoolean();
  const content = isFlipped ? placeAt(CANVAS_WIDTH, 0, 1, flipHorizontally(picture)) : picture;
  return createDocument(CANVAS_WIDTH, CANVAS_HEIGHT, content);
}
