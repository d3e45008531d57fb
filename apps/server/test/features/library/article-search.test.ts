import { routes } from '@portal/contract/route-table';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { ENGLISH_ARTICLES } from '../../../dev/seed/library/english-articles.ts';
import { TURKISH_ARTICLES } from '../../../dev/seed/library/turkish-articles.ts';
import { importJson } from '../../support/import-requests.ts';
import { getTestServer } from '../../support/test-server.ts';

const ARTICLES_BY_LANGUAGE = { en: ENGLISH_ARTICLES, tr: TURKISH_ARTICLES };

const server = await getTestServer();
const user = await createSignedInUser(server);

for (const [language, articles] of Object.entries(ARTICLES_BY_LANGUAGE)) {
  const items = articles.map((article) => ({
    ...article,
    code: `${article.code}-${language}`,
    language,
    publishedDate: '2027-01-01',
  }));
  await importJson(server, 'articles', items);
}

async function searchArticleCodes(language, search) {
  const { items } = await user.api.callRoute(routes.listArticles, { query: { language, search } });

  return items.map(
    ({ title }) => ARTICLES_BY_LANGUAGE[language].find((article) => article.title === title).code,
  );
}

test.each([
  ['en', 'How much water should I drink?', 'fluids'],
  ['en', 'How many litres of water do I need to drink daily?', 'fluids'],
  ['en', 'quit smoke', 'smoking'],
  ['en', "I can't sleep", 'sleep'],
  ['en', 'exercising', 'activity'],
  ['en', 'measuring blood-pressure', 'blood-pressure'],
  ['en', 'antibio', 'antibiotics'],
  ['tr', 'Günde ne kadar su içmeliyim?', 'fluids'],
  ['tr', 'gunde kac litre su icilmeli', 'fluids'],
  ['tr', 'suyu', 'fluids'],
  ['tr', 'sigarayı bırakmak', 'smoking'],
  ['tr', 'TANSİYONUMU ÖLÇMEK İSTİYORUM', 'blood-pressure'],
  ['tr', 'antibiyotiklerden', 'antibiotics'],
  ['tr', 'inme belirtisi', 'stroke'],
])('in %s, "%s" lists the article %s first', async (language, search, expectedCode) => {
  const [firstCode] = await searchArticleCodes(language, search);

  expect(firstCode).toBe(expectedCode);
});

test.each([
  ['en', 'What is a migraine?'],
  ['tr', 'Migren nedir?'],
  ['tr', 'migren icin nasil'],
])('in %s, the common words of "%s" match nothing', async (language, search) => {
  expect(await searchArticleCodes(language, search)).toEqual([]);
});

test('günde does not match every word that starts with g', async () => {
  expect(await searchArticleCodes('tr', 'günde')).not.toContain('stroke');
});

test.each(["water' | !", 'water:* & (', 'water\\'])('reads %s as text', async (search) => {
  const [firstCode] = await searchArticleCodes('en', search);

  expect(firstCode).toBe('fluids');
});
