import { Combobox, Group, Text, TextInput, useCombobox } from '@mantine/core';
import type { CatalogueItem } from '@portal/contract/home-care-catalogue';
import { routes } from '@portal/contract/route-table';
import { MAX_SEARCH_LENGTH } from '@portal/contract/search-text';
import { Search } from 'lucide-react';
import { useEffect, useState, type ReactNode } from 'react';
import { useRouteQuery } from '../../api/use-route-query.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { quoteMessages } from '../../i18n/messages/quote.ts';
import { useErrorText } from '../../i18n/use-error-text.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';

const OPTION_COUNT = 8;

interface TestPickerProps {
  canPick: (test: CatalogueItem) => boolean;
  onPick: (test: CatalogueItem) => void;
}

/** Enter picks the first match and keeps the focus, so a form can be typed without the mouse. */
export function TestPicker({ canPick, onPick }: TestPickerProps): ReactNode {
  const messages = useMessages(quoteMessages);
  const getErrorText = useErrorText();
  const { formatMoney } = useFormatters();
  const combobox = useCombobox();
  const [search, setSearch] = useState('');

  const { data, error, isPlaceholderData } = useRouteQuery(
    routes.listCatalogueItemsAsBackOffice,
    { query: { type: 'labTest', search } },
    { isList: true },
  );
  const tests = (data?.items ?? []).filter(canPick).slice(0, OPTION_COUNT);

  const hasMatches = data !== undefined && !isPlaceholderData;
  const { selectFirstOption } = combobox;
  useEffect(() => {
    if (search && hasMatches) selectFirstOption();
  }, [search, hasMatches, selectFirstOption]);

  const pickTest = (testId: string): void => {
    const test = tests.find(({ id }) => id === testId);
    // Placeholder data matches an earlier search text.
    if (!test || isPlaceholderData) return;

    onPick(test);
    setSearch('');
    combobox.closeDropdown();
  };

  return (
    <Combobox store={combobox} onOptionSubmit={pickTest} shadow="md">
      <Combobox.Target withExpandedAttribute>
        <TextInput
          label={messages.addTest}
          placeholder={messages.testPlaceholder}
          error={error && getErrorText(error)}
          leftSection={<Search size={16} />}
          maxLength={MAX_SEARCH_LENGTH}
          value={search}
          onChange={({ target }) => {
            setSearch(target.value);
            combobox.openDropdown();
          }}
          // Without a match, Enter would submit an enclosing form.
          onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
          onClick={() => combobox.openDropdown()}
          onBlur={() => combobox.closeDropdown()}
        />
      </Combobox.Target>

      <Combobox.Dropdown hidden={!data}>
        <Combobox.Options aria-label={messages.addTest}>
          {tests.map(({ id, name, price, currency }) => (
            <Combobox.Option key={id} value={id}>
              <Group justify="space-between" wrap="nowrap">
                <Text flex={1}>{name}</Text>
                <Text>{formatMoney(price, currency)}</Text>
              </Group>
            </Combobox.Option>
          ))}
        </Combobox.Options>
        {tests.length === 0 && <Combobox.Empty>{messages.noTests}</Combobox.Empty>}
      </Combobox.Dropdown>
    </Combobox>
  );
}
