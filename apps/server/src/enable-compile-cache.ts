// `npm start` loads this before main.ts, so that a restart reuses the compiled form of every module.
import { enableCompileCache } from 'node:module';
import path from 'node:path';

enableCompileCache(path.resolve(import.meta.dirname, '../../../node_modules/.cache/node'));
