import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../../dev/database-server.ts';
import { LOCAL_ENVIRONMENT } from '../../dev/local-environment.ts';

export async function postImport(
  server: { url: string },
  collection: string,
  contentType: string,
  body: string | Buffer,
) {
  const response = await fetch(`${server.url}/v1/back-office/${collection}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${LOCAL_ENVIRONMENT.BACK_OFFICE_API_KEY}`,
      'content-type': contentType,
    },
    body,
  });
  return { status: response.status, body: await response.json() };
}

export function importCsv(server: { url: string }, collection: string, csv: string | Buffer) {
  return postImport(server, collection, 'text/csv', csv);
}

export function readExampleFile(fileName: string) {
  return readFile(path.join(REPOSITORY_DIRECTORY, 'docs/examples', fileName), 'utf8');
}

export async function importExampleCsv(server: { url: string }, collection: string) {
  return importCsv(server, collection, await readExampleFile(`${collection}.csv`));
}

export function importJson(server: { url: string }, collection: string, items: unknown[]) {
  return postImport(server, collection, 'application/json', JSON.stringify({ items }));
}

/** The collections of docs/examples, each after those that it refers to. */
export const EXAMPLE_COLLECTIONS = [
  'hospitals',
  'units',
  'doctors',
  'slots',
  'patients',
  'appointments',
  'doctor-absences',
  'lab-tests',
  'lab-packages',
  'home-care-services',
  'home-care-areas',
  'visits',
  'follow-ups',
  'medications',
  'allergies',
  'conditions',
  'immunizations',
  'pharmacies',
  'articles',
  'quizzes',
  'badges',
];
