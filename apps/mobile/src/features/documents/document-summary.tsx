import type { DocumentCategory, DocumentDetails } from '@portal/contract/documents';
import Bone from 'lucide-react-native/icons/bone';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useSelectedProfile } from '../../session/profile-context';
import { AppText } from '../../ui/app-text';
import { IconTile, type IconComponent } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';

const ICON_BY_CATEGORY: Record<DocumentCategory, IconComponent> = {
  lab: FlaskConical,
  radiology: Bone,
  prescription: Pill,
  exam: Stethoscope,
  other: FileText,
};

/** Names the patient and the document, for a confirmation dialog. */
export function useDocumentDescription({ category, facility, date }: DocumentDetails): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { name } = useSelectedProfile();

  return [name, `${t(`documents.categories.${category}`)}, ${formatDate(date)}`, facility].join(
    '\n',
  );
}

/** The content of a card for a document or an upload. `children` is its status badge. */
export function DocumentSummary({
  details,
  children,
}: {
  details: DocumentDetails;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { category, date, facility, note, rxNames } = details;
  const description = note || rxNames.join(', ');

  return (
    <Row style={{ alignItems: 'flex-start' }}>
      <IconTile icon={ICON_BY_CATEGORY[category]} />
      <Column isFlexible gap="xs">
        <AppText variant="bodyStrong" numberOfLines={2}>
          {description || facility}
        </AppText>
        <AppText variant="caption">
          {`${t(`documents.categories.${category}`)}, ${formatDate(date)}`}
        </AppText>
        {description ? (
          <AppText variant="caption" color="textSecondary">
            {facility}
          </AppText>
        ) : null}
        {children}
      </Column>
    </Row>
  );
}
