import { Image } from 'expo-image';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { RADIUS, SPACING, useHasLargeText } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { FileSelection, SelectedFile } from './use-file-selection';
import { useFileSizeText } from './use-file-size-text';

interface SelectedFileProps {
  file: SelectedFile;
  selection: FileSelection;
}

function PageControls({ file, selection }: SelectedFileProps): ReactNode {
  const { t } = useTranslation();
  const { files, moveFile, removeFile } = selection;
  const index = files.indexOf(file);
  const pageNumber = index + 1;

  if (files.length === 1) {
    return (
      <IconButton icon={X} label={t('documents.file.remove')} onPress={() => removeFile(file)} />
    );
  }

  return (
    <Row style={styles.controls}>
      <IconButton
        icon={ArrowUp}
        label={t('documents.pages.moveUp', { pageNumber })}
        isDisabled={index === 0}
        onPress={() => moveFile(file, index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('documents.pages.moveDown', { pageNumber })}
        isDisabled={pageNumber === files.length}
        onPress={() => moveFile(file, index + 1)}
      />
      <IconButton
        icon={X}
        label={t('documents.pages.remove', { pageNumber })}
        onPress={() => removeFile(file)}
      />
    </Row>
  );
}

/** Pages look alike as thumbnails, so a tap on one enlarges it. */
export function SelectedFileRow({ file, selection }: SelectedFileProps): ReactNode {
  const { t } = useTranslation();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const sizeText = useFileSizeText(file.sizeBytes);
  const hasSeveralPages = selection.files.length > 1;
  const isStacked = useHasLargeText() && hasSeveralPages;

  const title = hasSeveralPages
    ? t('documents.pages.title', { pageNumber: selection.files.indexOf(file) + 1 })
    : (file.name ?? t('documents.file.photo'));
  const controls = <PageControls file={file} selection={selection} />;

  if (file.mimeType === 'application/pdf') {
    return <ListRow icon={FileText} title={title} subtitle={sizeText} trailing={controls} />;
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={sizeText}
        leading={
          <Touchable
            aria-label={t('documents.file.enlarge', { title })}
            aria-expanded={isEnlarged}
            onPress={() => setIsEnlarged(!isEnlarged)}
          >
            <Image source={{ uri: file.uri }} cachePolicy="none" style={styles.thumbnail} />
          </Touchable>
        }
        trailing={!isStacked && controls}
      >
        {isStacked && controls}
      </ListRow>
      {isEnlarged && (
        <Image
          source={{ uri: file.uri }}
          cachePolicy="none"
          contentFit="contain"
          style={styles.enlarged}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 0, marginRight: -SPACING.sm },
  thumbnail: { width: 52, height: 64, borderRadius: RADIUS.control },
  enlarged: { height: 400, marginBottom: SPACING.md },
});
