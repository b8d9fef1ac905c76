import { createContext } from 'react';
import type { TextScaleLimit } from '../constants/typography.constants';

export const TextScaleLimitContext = createContext<TextScaleLimit>('content');
