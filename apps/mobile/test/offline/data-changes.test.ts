import { routes } from '@portal/contract/route-table';
import { isAffectedQuery, listQueryTopics } from '../../src/api/data-changes';
import { buildQueryKey } from '../../src/api/query-keys';

// The app fetches these on every use, or under a `fileKey` whose content never changes.
const UNCACHED_ROUTE_NAMES = [
  'getDocumentDownloadUrl',
  'getDocumentThumbnail',
  'getFollowUpOffer',
  'getHomeCareFormDefaults',
  'getRepeatOffer',
  'listAccessLog',
];

test("every cached route of a profile's data belongs to a topic", () => {
  const namesWithoutTopic = Object.entries(routes)
    .filter(([, route]) => route.method === 'GET' && route.access === 'profile' && route.response)
    .filter(([, route]) => listQueryTopics(buildQueryKey(route, {})).length === 0)
    .map(([name]) => name);

  expect(namesWithoutTopic.sort()).toEqual(UNCACHED_ROUTE_NAMES);
});

test.each([
  [{ topic: 'documents', profileId: 'self' }, true],
  [{ topic: 'documents', profileId: 'self', recordId: 'first' }, true],
  [{ topic: 'documents', profileId: 'self', recordId: 'second' }, false],
  [{ topic: 'documents', profileId: 'relative' }, false],
  [{ topic: 'indicators', profileId: 'self' }, false],
  [{ topic: 'profiles', profileId: 'self' }, true],
  [{ topic: 'profiles' }, false],
])('whether the change %j affects a cached document is %s', (change, expected) => {
  const params = { profileId: 'self', documentId: 'first' };

  expect(isAffectedQuery(buildQueryKey(routes.getDocument, { params }), change)).toBe(expected);
});
