import { Button, Group, NativeSelect } from '@mantine/core';
import { Download, FileUp } from 'lucide-react';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useLanguage, useMessages } from '../../i18n/language-context.tsx';
import { collectionNames } from '../../i18n/messages/collections.ts';
import { importMessages } from '../../i18n/messages/imports.ts';
import { useListState } from '../../navigation/use-list-state.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Page } from '../../ui/page.tsx';
import { Panel } from '../../ui/panel.tsx';
import { SearchableSelect } from '../../ui/searchable-select.tsx';
import { FileImport } from './file-import.tsx';
import { IMPORT_ROUTES, saveTemplate } from './import-files.ts';

const ENCODINGS = ['utf-8', 'windows-1254', 'windows-1252'] as const;

const filterSchema = z.object({
  collection: z.string().optional(),
  encoding: z.enum(ENCODINGS).catch('utf-8'),
});

export function ImportPage(): ReactNode {
  const messages = useMessages(importMessages);
  const names = useMessages(collectionNames);
  const { language } = useLanguage();
  const { filters, setFilters } = useListState(filterSchema);

  const getName = (collection: string): string => names[collection] ?? collection;
  const route = IMPORT_ROUTES.find(({ collection }) => collection === filters.collection);
  const options = IMPORT_ROUTES.map(({ collection }) => ({
    value: collection,
    label: getName(collection),
  }));

  return (
    <Page title={messages.title}>
      <Group gap="xs" align="flex-end">
        <SearchableSelect
          w={320}
          label={messages.collection}
          placeholder={messages.chooseCollection}
          allowDeselect={false}
          data={options.toSorted((first, second) =>
            first.label.localeCompare(second.label, language),
          )}
          value={route?.collection ?? null}
          onChange={(collection) => setFilters({ collection })}
        />
        <NativeSelect
          w={200}
          label={messages.encoding}
          data={ENCODINGS.map((value) => ({ value, label: messages.encodings[value] }))}
          value={filters.encoding}
          onChange={({ target }) => setFilters({ encoding: target.value })}
        />
        {route && (
          <Button
            variant="default"
            ml="auto"
            leftSection={<Download size={16} />}
            onClick={() => saveTemplate(route, language)}
          >
            {messages.template}
          </Button>
        )}
      </Group>

      {route ? (
        <FileImport
          key={`${route.collection}:${filters.encoding}`}
          route={route}
          collectionName={getName(route.collection)}
          encoding={filters.encoding}
        />
      ) : (
        <Panel>
          <EmptyState Icon={FileUp} {...messages.start} />
        </Panel>
      )}
    </Page>
  );
}
