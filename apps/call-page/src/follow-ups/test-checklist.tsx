import { callFollowUpRoutes } from '@portal/contract/call-follow-ups';
import type { NamedTest } from '@portal/contract/home-care-catalogue';
import { MAX_SEARCH_LENGTH } from '@portal/contract/search-text';
import { useEffect, useState, type ReactNode } from 'react';
import type { CallLink } from '../call-link.ts';
import { messages } from '../messages.ts';

const OPTION_COUNT = 5;

/** Returns null after a failed search. */
function useTestSearch({ api, callRoomId }: CallLink, search: string): NamedTest[] | null {
  const [matches, setMatches] = useState<NamedTest[] | null>([]);

  useEffect(() => {
    let isCurrent = true;
    const input = { params: { callRoomId }, query: { search, limit: OPTION_COUNT } };

    api.callRoute(callFollowUpRoutes.listCallLabTests, input).then(
      (page) => isCurrent && setMatches(page.items),
      () => isCurrent && setMatches(null),
    );
    return () => {
      isCurrent = false;
    };
  }, [api, callRoomId, search]);

  return matches;
}

interface TestChecklistProps {
  link: CallLink;
  tests: NamedTest[];
  onChange: (tests: NamedTest[]) => void;
}

export function TestChecklist({ link, tests, onChange }: TestChecklistProps): ReactNode {
  const [search, setSearch] = useState('');
  const matches = useTestSearch(link, search);

  const hasTest = (list: NamedTest[], { code }: NamedTest): boolean =>
    list.some((test) => test.code === code);
  const options = [...tests.filter((test) => !hasTest(matches ?? [], test)), ...(matches ?? [])];

  function toggleTest(test: NamedTest): void {
    onChange(
      hasTest(tests, test) ? tests.filter(({ code }) => code !== test.code) : [...tests, test],
    );
  }

  return (
    <div>
      <label>
        {messages.searchTests}
        <input
          type="search"
          value={search}
          maxLength={MAX_SEARCH_LENGTH}
          onChange={({ target }) => setSearch(target.value)}
          // Enter would otherwise add the follow-up without the test that is being searched for.
          onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
        />
      </label>
      {options.map((test) => (
        <label key={test.code} className="option">
          <input type="checkbox" checked={hasTest(tests, test)} onChange={() => toggleTest(test)} />
          {test.name}
        </label>
      ))}
      {!matches && <p role="alert">{messages.failures.offline}</p>}
      {search && matches?.length === 0 && <p className="secondary">{messages.noTests}</p>}
    </div>
  );
}
