import { IRON, LAMPLIGHT, SHADOW, WHITE } from '../colors';
import type { Scene } from '../scene';
import { drawEllipse, drawGlow, fillPath, type Markup, strokePath } from '../svg';

// Each item stands on the origin.

export function drawParasol({ tint, decor }: Scene): Markup {
  return [
    drawEllipse(0, 0, 120, 12, SHADOW),
    strokePath('M0 0V-262', tint(decor.wood), 7),
    fillPath('M-150-180Q-110-250 0-254Q110-250 150-180z', tint(decor.primary)),
    fillPath('M-92-180Q-66-244 0-254Q66-244 92-180z', tint(WHITE)),
    fillPath('M-32-180Q-24-240 0-254Q24-240 32-180z', tint(decor.primary)),
  ];
}

export function drawLounger({ tint, decor }: Scene): Markup {
  return [
    drawEllipse(0, 0, 104, 8, SHADOW),
    strokePath('M-96-78L-48-26H92M-44-26l-12 26M70-26l10 26', tint(decor.wood), 8),
    strokePath('M-88-88L-42-39H88', tint(WHITE), 17),
    strokePath('M-72-92l16 17', tint(decor.secondary), 18),
  ];
}

export function drawStreetLamp({ tint, lighting }: Scene): Markup {
  return [
    lighting.areLampsOn && drawGlow(0, -190, 90, LAMPLIGHT),
    strokePath('M0 0V-170M-10 0h20', tint(IRON), 7),
    fillPath('M-10-170l-7-36h34l-7 36z', lighting.areLampsOn ? LAMPLIGHT : tint(WHITE)),
    fillPath('M-22-205L0-222l22 17z', tint(IRON)),
  ];
}
