import { createHttpApi } from '@nightpin/shared';
import { startWebApp } from './startWebApp';

startWebApp(createHttpApi(window.location.origin));
