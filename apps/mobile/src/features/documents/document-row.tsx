import type { PatientDocument } from '@portal/contract/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { AppText } from '../../ui/app-text';
import { ListRow } from '../../ui/list-row';
import { useHasLargeText } from '../../ui/theme';
import { useThumbnailUri } from './document-queries';
import { DocumentThumbnail } from './document-thumbnail';
import { useDocumentText } from './use-document-text';

export function DocumentRow({ document }: { document: PatientDocument }): ReactNode {
  const { t } = useTranslation();
  const { title, subtitle } = useDocumentText(document);
  const imageUri = useThumbnailUri(document);
  const hasThumbnail = !useHasLargeText() || imageUri !== undefined;
  const { id, category, facility, pageCount, source } = document;
  const details = [facility, pageCount && t('documents.pages.count', { count: pageCount })]
    .filter(Boolean)
    .join(' · ');

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      // Without the key, a recycled row would show the previous image until its own has loaded.
      leading={
        hasThumbnail && (
          <DocumentThumbnail
            key={id}
            category={category}
            imageUri={imageUri}
            pageCount={pageCount}
          />
        )
      }
      onPress={() => openScreen(`/records/${id}`)}
    >
      {details ? (
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
      ) : null}
      {source === 'facility' && (
        <AppText variant="captionStrong" color="brand">
          {t('documents.fromHospital')}
        </AppText>
      )}
    </ListRow>
  );
}
