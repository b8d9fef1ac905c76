import { join } from 'node:path';
import { buildServer } from './buildServer';

await buildServer(join(import.meta.dirname, '../dist'));
