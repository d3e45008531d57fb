// `npm start` loads this before main.ts, so that a restart reuses the compiled form of every module.
import { enableCompileCache } from 'node:module';
import path from 'node:path';

const cacheDirectory = path.resolve(import.meta.dirname, '../../../node_modules/.cache/node');

enableCompileCache(cacheDirectory);
// A worker thread or a child process reads only this variable.
process.env.NODE_COMPILE_CACHE ??= cacheDirectory;
