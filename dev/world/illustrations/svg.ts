/** SVG elements in painting order. `false` stands for an element that is left out. */
export type Markup = string | false | Markup[];

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const CANVAS_WIDTH = 1200;
export const CANVAS_HEIGHT = 800;

function serializeMarkup(markup: Markup): string {
  return Array.isArray(markup) ? markup.map(serializeMarkup).join('') : markup || '';
}

export function createDocument(content: Markup): string {
  const elements = serializeMarkup(content).replace(/(\.\d{4})\d+/g, '$1');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_WIDTH}" height="${CANVAS_HEIGHT}" viewBox="0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}">${elements}</svg>`;
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

/** A subpath inside another cuts a hole in it. */
export function fillPath(data: string, fill: string): string {
  return `<path d="${data}" fill="${fill}" fill-rule="evenodd"/>`;
}

export function strokePath(data: string, color: string, width: number): string {
  return `<path d="${data}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** A full-width band with evenly spaced `colors` from top to bottom. */
export function drawGradientBand(top: number, bottom: number, colors: readonly string[]): Markup {
  const id = `band${colors.join('').replaceAll('#', '')}`;
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return [
    `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`,
    drawRect(0, top, CANVAS_WIDTH, bottom - top, `url(#${id})`),
  ];
}

export function drawGlow(x: number, y: number, radius: number, color: string): Markup {
  const id = `glow${color.slice(1)}`;
  const createStop = (offset: number, opacity: number): string =>
    `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`;
  return [
    `<radialGradient id="${id}">${createStop(0, 0.7)}${createStop(0.45, 0.22)}${createStop(1, 0)}</radialGradient>`,
    drawCircle(x, y, radius, `url(#${id})`),
  ];
}

export function transformMarkup(x: number, y: number, scale: number, content: Markup): Markup {
  return [`<g transform="translate(${x} ${y}) scale(${scale})">`, content, '</g>'];
}

export function rotateMarkup(degrees: number, content: Markup): Markup {
  return [`<g transform="rotate(${degrees})">`, content, '</g>'];
}

export function flipHorizontally(content: Markup): Markup {
  return ['<g transform="scale(-1 1)">', content, '</g>'];
}

export function addMirrorImage(content: Markup): Markup {
  return [content, flipHorizontally(content)];
}

/** Draws `count` items `spacing` apart, centred on x = 0. */
export function drawRow(
  count: number,
  spacing: number,
  drawItem: (x: number, index: number) => Markup,
): Markup {
  return Array.from({ length: count }, (_, index) =>
    drawItem((index - (count - 1) / 2) * spacing, index),
  );
}

export function traceBox({ x, y, width, height }: Box): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

export function traceRoundArch({ x, y, width, height }: Box): string {
  const radius = width / 2;
  return `M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}z`;
}

export function tracePointedArch({ x, y, width, height }: Box): string {
  const [middle, right, shoulder] = [x + width / 2, x + width, y + width * 0.6];
  const control = y + width * 0.22;
  return `M${x} ${y + height}V${shoulder}Q${x} ${control} ${middle} ${y}Q${right} ${control} ${right} ${shoulder}V${y + height}z`;
}
