import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../constants/layout.constants';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

interface BrowserKeyEvent {
  key: string;
  currentTarget: { role: string; click: () => void };
  preventDefault: () => void;
}

/** By role, the key that react-native-web does not treat as a press. */
const UNHANDLED_PRESS_KEYS: Record<string, string> = {
  checkbox: ' ',
  radio: ' ',
  tab: ' ',
  link: 'Enter',
};

function pressWithKey(event: BrowserKeyEvent): void {
  if (event.key !== UNHANDLED_PRESS_KEYS[event.currentTarget.role]) return;
  event.preventDefault();
  event.currentTarget.click();
}

const KEYBOARD_PROPS = Platform.select({ web: { onKeyDown: pressWithKey } as object });

/** A button that is large enough for a thumb, and shows that it is pressed or disabled. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...KEYBOARD_PROPS}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
