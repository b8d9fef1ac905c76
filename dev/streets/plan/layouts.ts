import type { Layout } from './plan.types';

export function mergeLayouts(layouts: Layout[]): Layout {
  return {
    streets: layouts.flatMap(({ streets }) => streets),
    areas: layouts.flatMap(({ areas }) => areas),
  };
}
