// Every colour is written as #rrggbb.

const SHADOW_COLOR = '#1d1838';

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

export function mixColors(from: string, to: string, amount: number): string {
  const channels = [1, 3, 5].map(offset => {
    const readChannel = (color: string): number => parseInt(color.slice(offset, offset + 2), 16);
    return formatChannel(readChannel(from) * (1 - amount) + readChannel(to) * amount);
  });
  return `#${channels.join('')}`;
}

export function darkenColor(color: string, amount: number): string {
  return mixColors(color, SHADOW_COLOR, amount);
}

export function lightenColor(color: string, amount: number): string {
  return mixColors(color, '#ffffff', amount);
}

export function setOpacity(color: string, opacity: number): string {
  return color + formatChannel(opacity * 255);
}

export const SHADOW = setOpacity(SHADOW_COLOR, 0.14);
export const HIGHLIGHT = setOpacity('#ffffff', 0.35);
export const WHITE = '#fffaf2';
export const IRON = '#2f3140';
export const BRASS = '#d6a548';
export const LAMPLIGHT = '#ffd98a';
export const SAND = '#f6e3bd';
