import { clampNumber } from '@nightpin/core';
import { useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALES } from '../constants/typography.constants';
import { useEnvironment } from '../contexts/EnvironmentContext';

/** The user's text size over the default, from 1 to 2. */
export function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  const { platform } = useEnvironment();
  return clampNumber(platform.fontScale ?? fontScale, 1, MAX_TEXT_SCALES.content);
}
