import { LOCAL_ENVIRONMENT } from '../../dev/local-environment.ts';

export async function importCsv(server: { url: string }, collection: string, csv: string | Buffer) {
  const response = await fetch(`${server.url}/v1/back-office/${collection}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${LOCAL_ENVIRONMENT.BACK_OFFICE_API_KEY}`,
      'content-type': 'text/csv',
    },
    body: csv,
  });
  return { status: response.status, body: await response.json() };
}
