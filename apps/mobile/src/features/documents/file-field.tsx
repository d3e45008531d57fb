import { MAX_PAGE_COUNT } from '@portal/contract/documents';
import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/use-error-text';
import type { FileSource } from '../../ports/file-picker';
import { useDependencies } from '../../ports/portal-dependencies';
import { Button } from '../../ui/button';
import { FieldFrame, type FieldFrameProps } from '../../ui/forms/field-frame';
import type { IconComponent } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListGroup, ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { LoadingState } from '../../ui/state-views';
import { PageLimitError, SkippedFilesError, UnreadableImageError } from './prepare-picked-file';
import { SelectedFileRow } from './selected-file-row';
import type { FileSelection } from './use-file-selection';

const ALL_SOURCES: FileSource[] = ['camera', 'gallery', 'files'];
const PAGE_SOURCES = ['camera', 'gallery'] as const;

const ICON_BY_SOURCE: Record<FileSource, IconComponent> = {
  camera: Camera,
  gallery: Images,
  files: FolderOpen,
};

interface FileFieldProps extends FieldFrameProps {
  selection: FileSelection;
  /** Only `files` can yield a PDF. */
  sources?: FileSource[];
}

function useSelectionErrorText(error: unknown): string {
  const { t } = useTranslation();
  const reason = error instanceof SkippedFilesError ? error.reason : error;

  let reasonText = useErrorText(reason);
  if (reason instanceof UnreadableImageError) reasonText = t('documents.file.unreadableImage');
  if (reason instanceof PageLimitError)
    reasonText = t('documents.pages.limit', { maxCount: MAX_PAGE_COUNT });

  if (!(error instanceof SkippedFilesError)) return reasonText;
  return `${t('documents.pages.skipped', { count: error.skippedCount })} ${reasonText}`;
}

function AddPageButtons({ selection }: Pick<FileFieldProps, 'selection'>): ReactNode {
  const { t } = useTranslation();

  return (
    <Row isWrapping gap="sm">
      {PAGE_SOURCES.map((source) => (
        <Button
          key={source}
          isCompact
          variant="secondary"
          icon={ICON_BY_SOURCE[source]}
          label={t(`documents.pages.sources.${source}`)}
          style={{ flexGrow: 1 }}
          onPress={() => selection.pickFiles(source)}
        />
      ))}
    </Row>
  );
}

/** Offers the sources until a file is selected. An error of `selection` replaces `error`. */
export function FileField({
  selection,
  sources = ALL_SOURCES,
  error,
  ...frameProps
}: FileFieldProps): ReactNode {
  const { t } = useTranslation();
  const { externalApps } = useDependencies();
  const { files, remainingCount, isPending } = selection;
  const selectionErrorText = useSelectionErrorText(selection.error);
  const canPick = !isPending && remainingCount > 0;

  return (
    <FieldFrame {...frameProps} error={selection.error ? selectionErrorText : error}>
      <ListGroup>
        {files.map((file) => (
          <SelectedFileRow key={file.uri} file={file} selection={selection} />
        ))}
        {isPending && <LoadingState rowCount={files.length > 0 ? 1 : sources.length} />}
        {canPick &&
          files.length === 0 &&
          sources.map((source) => (
            <ListRow
              key={source}
              icon={ICON_BY_SOURCE[source]}
              title={t(`documents.file.sources.${source}`, { count: remainingCount })}
              onPress={() => selection.pickFiles(source)}
            />
          ))}
      </ListGroup>
      {canPick && files.length > 0 && <AddPageButtons selection={selection} />}

      {selection.isCameraDenied && (
        <Notice tone="warning" message={t('documents.file.cameraDenied')}>
          <Button
            variant="secondary"
            label={t('common.openSettings')}
            onPress={() => void externalApps.openSystemSettings()}
          />
        </Notice>
      )}
    </FieldFrame>
  );
}
