import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorText } from '../../i18n/use-error-text';
import type { FileSource } from '../../ports/file-picker';
import { useDependencies } from '../../ports/portal-dependencies';
import { Button, IconButton } from '../../ui/button';
import { FieldFrame, type FieldFrameProps } from '../../ui/forms/field-frame';
import { IconTile, type IconComponent } from '../../ui/icon';
import { ListGroup, ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { LoadingState } from '../../ui/state-views';
import { RADIUS } from '../../ui/theme';
import { UnreadableImageError } from './prepare-picked-file';
import type { FileSelection, SelectedFile } from './use-file-selection';
import { useFileSizeText } from './use-file-size-text';

const ALL_SOURCES: FileSource[] = ['camera', 'gallery', 'files'];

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

function SelectedFileRow({
  file,
  onRemove,
}: {
  file: SelectedFile;
  onRemove: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const sizeText = useFileSizeText(file.sizeBytes);
  const thumbnail =
    file.mimeType === 'application/pdf' ? (
      <IconTile icon={FileText} />
    ) : (
      <Image source={{ uri: file.uri }} cachePolicy="none" style={styles.thumbnail} />
    );

  return (
    <ListRow
      title={file.name ?? t('documents.file.photo')}
      subtitle={sizeText}
      leading={thumbnail}
      trailing={<IconButton icon={X} label={t('documents.file.remove')} onPress={onRemove} />}
    />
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
  const { file, isPending } = selection;

  const apiErrorText = useErrorText(selection.error);
  const selectionErrorText =
    selection.error instanceof UnreadableImageError
      ? t('documents.file.unreadableImage')
      : apiErrorText;

  return (
    <FieldFrame {...frameProps} error={selection.error ? selectionErrorText : error}>
      <ListGroup>
        {file && <SelectedFileRow file={file} onRemove={selection.clearFile} />}
        {!file && isPending && <LoadingState />}
        {!file &&
          !isPending &&
          sources.map((source) => (
            <ListRow
              key={source}
              icon={ICON_BY_SOURCE[source]}
              title={t(`documents.file.sources.${source}`)}
              onPress={() => selection.pickFile(source)}
            />
          ))}
      </ListGroup>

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

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 80, borderRadius: RADIUS.control },
});
