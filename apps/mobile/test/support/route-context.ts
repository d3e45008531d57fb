import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROUTE_DIRECTORY = path.join(__dirname, '../../src/app');

const routeFiles = readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx'))
  .map((file) => `./${file.replaceAll(path.sep, '/')}`);

/** The equivalent of the `require.context` in `src/route-context.ts`, which only Metro implements. */
export const routeContext = Object.assign(
  (file: string) => jest.requireActual(path.join(ROUTE_DIRECTORY, file)),
  { id: ROUTE_DIRECTORY, keys: () => routeFiles, resolve: (file: string) => file },
);
