import { ASIAN_CULTURES } from './asian';
import { WESTERN_CULTURES } from './western';

export * from './culture.types';

export const CULTURES = { ...ASIAN_CULTURES, ...WESTERN_CULTURES };
