import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
  useContext,
  useEffect,
} from 'react';

export const SidePaneContext = createContext<Dispatch<SetStateAction<ReactElement | null>>>(
  () => {},
);

/** In the wide layout, shows `content` in place of the results map while the calling screen has focus. */
export function useSidePane(content: ReactElement | null): void {
  const setContent = useContext(SidePaneContext);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    setContent(content);
    return () => setContent(current => (current === content ? null : current));
  }, [content, isFocused, setContent]);
}
