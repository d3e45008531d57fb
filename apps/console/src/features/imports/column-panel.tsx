import type { ImportField } from '@portal/contract/import-fields';
import type { ImportRouteDefinition } from '@portal/contract/import-route';
import type { ReactNode } from 'react';
import { useMessages } from '../../i18n/language-context.tsx';
import { importMessages } from '../../i18n/messages/imports.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { Panel } from '../../ui/panel.tsx';
import { listColumns } from './import-files.ts';

const EXAMPLE_BY_FORMAT: Partial<Record<string, string>> = {
  date: '15.01.2027',
  'clock-time': '09:30',
  decimal: '1250.50',
  email: 'name@example.com',
};

export function ColumnPanel({ route }: { route: ImportRouteDefinition }): ReactNode {
  const messages = useMessages(importMessages);

  const describeNeed = ({ isKey, isRequired }: ImportField): string => {
    if (isKey) return messages.needs.key;
    return isRequired ? messages.needs.required : messages.needs.optional;
  };

  const describeValues = ({ schema }: ImportField): string | undefined => {
    if (schema.type === 'boolean') return messages.booleanValues;
    if (schema.type === 'array') return messages.listValues;
    return schema.enum?.join(', ') ?? EXAMPLE_BY_FORMAT[schema.format ?? ''];
  };

  return (
    <Panel title={messages.columns}>
      <DataTable
        label={messages.columns}
        rows={listColumns(route)}
        getRowKey={({ field }) => field}
        columns={[
          { header: messages.column, width: 260, renderCell: ({ field }) => <b>{field}</b> },
          { header: messages.need, width: 220, renderCell: describeNeed },
          { header: messages.values, renderCell: describeValues },
        ]}
      />
    </Panel>
  );
}
