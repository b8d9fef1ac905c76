export { App } from './App';
export { useTheme } from './contexts/ThemeContext';
export type * from './platform/map.types';
export type * from './platform/platform.types';
export type * from './services/api.types';
export { createHttpApi } from './services/httpApi';
