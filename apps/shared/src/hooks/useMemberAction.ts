import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectUserId } from '../store/session/session.slice';

/** Returns a function that runs an action at once for a member, and after sign-in for a guest. */
export function useMemberAction(): (action: () => void) => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isSignedIn = useAppSelector(selectUserId) !== null;
  const pendingAction = useRef<(() => void) | null>(null);

  useEffect(() => {
    if (!isFocused) return;
    const action = pendingAction.current;
    pendingAction.current = null;
    if (isSignedIn) action?.();
  }, [isFocused, isSignedIn]);

  return action => {
    if (isSignedIn) {
      action();
    } else {
      pendingAction.current = action;
      navigation.navigate('SignIn');
    }
  };
}
