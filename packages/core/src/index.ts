// Schemas are exported as types only, so that importing a rule does not load TypeBox.
export type * from './schemas';
export * from './constants';
export * from './errors';
export * from './pages';
export * from './rules/aggregates';
export * from './rules/areas';
export * from './rules/clusterBuilder';
export * from './rules/clusters';
export * from './rules/deals';
export * from './rules/filter';
export * from './rules/geometry';
export * from './rules/grid';
export * from './rules/mercator';
export * from './rules/money';
export * from './rules/ordering';
export * from './rules/ratings';
export * from './rules/text';
export * from './time';
