import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll } from 'vitest';

/** A fictional duty on the date of `TEST_START_TIME`. */
export const FEED_ROW = {
  Tarih: '2027-01-11T08:00:00',
  LokasyonX: '38.400000',
  LokasyonY: '27.100000',
  Adi: 'ÖRNEK  ECZANESİ',
  Telefon: '02320000001',
  Adres: 'ÖRNEK SK. NO:1 ',
  Bolge: 'KONAK 2',
  BolgeAciklama: '',
  EczaneId: -1,
};

/** Serves `feed.body` with `feed.statusCode` on a loopback port. Call it at the top level. */
export async function startFeedListener(body: string) {
  const feed = { url: '', statusCode: 200, body };
  const listener = createServer((_request, response) => {
    response.writeHead(feed.statusCode, { 'content-type': 'application/json' }).end(feed.body);
  });

  await once(listener.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => void listener.close());

  feed.url = `http://127.0.0.1:${listener.address().port}`;
  return feed;
}
