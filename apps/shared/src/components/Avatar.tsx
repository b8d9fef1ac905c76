import type { Author } from '@nightpin/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/layout.constants';
import { createThemedStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { RemoteImage } from './RemoteImage';

export function Avatar({ author, size = 36 }: { author: Author; size?: number }): ReactNode {
  const styles = useStyles();
  const [initial = ''] = author.displayName;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <AppText variant={size > 48 ? 'pageTitle' : 'label'} color="accent" scaleLimit="fixed">
        {initial.toUpperCase()}
      </AppText>
      {author.avatarUrl !== null && (
        <RemoteImage
          mediaPath={author.avatarUrl}
          displayWidth={size}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    backgroundColor: colors.accentTint,
  },
}));
