import { Box, Group, Loader, ThemeIcon } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import {
  IMPORT_MEDIA_TYPES,
  MAX_IMPORT_BYTES,
  type ImportRouteDefinition,
} from '@portal/contract/import-route';
import { useMutation } from '@tanstack/react-query';
import { FileSpreadsheet } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useMessages } from '../../i18n/language-context.tsx';
import { importMessages } from '../../i18n/messages/imports.ts';
import { TwoLineCell } from '../../ui/data-table.tsx';
import { ActionButton } from '../../ui/forms/action-button.tsx';
import { ErrorNotice, Notice } from '../../ui/notice.tsx';
import { ColumnPanel } from './column-panel.tsx';
import {
  readImportFile,
  sendImportFile,
  type FileResult,
  type ImportFile,
} from './import-files.ts';
import { ImportReport } from './import-report.tsx';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const ACCEPTED_TYPES = { [IMPORT_MEDIA_TYPES.csv]: ['.csv'], [IMPORT_MEDIA_TYPES.xlsx]: ['.xlsx'] };

interface CollectionProps {
  route: ImportRouteDefinition;
  collectionName: string;
}

interface CheckedFileProps extends CollectionProps {
  file: ImportFile;
  preview: FileResult;
}

function CheckedFile({ route, collectionName, file, preview }: CheckedFileProps): ReactNode {
  const messages = useMessages(importMessages);
  const [result, setResult] = useState<FileResult | null>(null);

  const { dryRun: report, ignoredFields } = preview;
  if (!report) throw new Error(`The response of collection=${route.collection} has no dryRun`);

  const renderVerdict = (): ReactNode => {
    if (result) return <Notice tone="success">{messages.applied}</Notice>;
    if (report.errors.length > 0) return <Notice tone="danger">{messages.hasErrors}</Notice>;
    if (report.changes.length === 0) return <Notice tone="info">{messages.noChanges}</Notice>;

    return (
      <Group gap="sm">
        <Box flex={1}>
          <Notice tone="info">{messages.ready}</Notice>
        </Box>
        <ActionButton
          appearance="primary"
          messages={messages.applying}
          subject={`${collectionName} · ${file.name}`}
          onConfirm={() => sendImportFile(route, file, { dryRun: false }).then(setResult)}
        />
      </Group>
    );
  };

  return (
    <>
      {renderVerdict()}
      {ignoredFields.length > 0 && (
        <Notice tone="warning">{messages.ignoredFields(ignoredFields.join(', '))}</Notice>
      )}
      <ImportReport report={report} clashes={(result ?? preview).clashes} />
    </>
  );
}

export function FileImport({
  encoding,
  ...collection
}: CollectionProps & { encoding: string }): ReactNode {
  const messages = useMessages(importMessages);
  const [isRejected, setIsRejected] = useState(false);

  const { route } = collection;
  const { maxBodyBytes = MAX_IMPORT_BYTES } = route;

  const check = useMutation({
    mutationFn: async (droppedFile: File) => {
      const file = await readImportFile(droppedFile, encoding);
      return { file, preview: await sendImportFile(route, file, { dryRun: true }) };
    },
  });

  const checkFile = ([file]: File[]): void => {
    setIsRejected(!file);
    if (file) check.mutate(file);
    else check.reset();
  };

  return (
    <>
      <Dropzone
        className="dropzone"
        radius={12}
        accept={ACCEPTED_TYPES}
        maxSize={maxBodyBytes}
        multiple={false}
        useFsAccessApi={false}
        inputProps={{ 'aria-label': messages.file }}
        onDrop={checkFile}
        onReject={() => checkFile([])}
      >
        <Group justify="center" py={check.isIdle ? 'lg' : 0}>
          <ThemeIcon variant="light" size={40} radius="xl">
            {check.isPending ? (
              <Loader size={20} role="status" aria-label={messages.checking} />
            ) : (
              <FileSpreadsheet size={20} />
            )}
          </ThemeIcon>
          <TwoLineCell
            title={<b>{check.variables?.name ?? messages.drop}</b>}
            detail={check.isIdle ? messages.dropHint : messages.dropAgainHint}
          />
        </Group>
      </Dropzone>

      {isRejected && (
        <Notice tone="danger">{messages.rejected(maxBodyBytes / BYTES_PER_MEGABYTE)}</Notice>
      )}
      {check.error && (
        <ErrorNotice
          error={check.error}
          overrides={{ invalid_import: `${messages.unreadable}\n${check.error.message}` }}
        />
      )}
      {check.data ? <CheckedFile {...collection} {...check.data} /> : <ColumnPanel route={route} />}
    </>
  );
}
