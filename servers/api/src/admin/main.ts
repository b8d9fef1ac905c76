import { runMain } from '../operatorError';
import { createAdminProgram } from './program';

await runMain(() => createAdminProgram().parseAsync());
