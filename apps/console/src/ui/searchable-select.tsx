import { Select, type ComboboxItem, type OptionsFilter, type SelectProps } from '@mantine/core';
import { normalizeSearchText } from '@portal/contract/search-text';
import type { ReactNode, Ref } from 'react';
import { useMessages } from '../i18n/language-context.tsx';
import { commonMessages } from '../i18n/messages/common.ts';

const MAX_OPTION_COUNT = 100;

// Mantine's own filter would not find "Işıl" for "isil".
const filterOptions: OptionsFilter = ({ options, search }) => {
  const words = normalizeSearchText(search).split(' ');

  return (options as ComboboxItem[])
    .filter(({ label }) => words.every((word) => normalizeSearchText(label).includes(word)))
    .slice(0, MAX_OPTION_COUNT);
};

export function SearchableSelect(
  props: SelectProps & { data: ComboboxItem[]; ref?: Ref<HTMLInputElement> },
): ReactNode {
  const messages = useMessages(commonMessages);

  return (
    <Select
      searchable
      selectFirstOptionOnChange
      filter={filterOptions}
      nothingFoundMessage={messages.noOptions}
      comboboxProps={{ shadow: 'md', position: 'bottom-start' }}
      withScrollArea={false}
      classNames={{ dropdown: 'select-dropdown', options: 'select-options' }}
      {...props}
    />
  );
}
