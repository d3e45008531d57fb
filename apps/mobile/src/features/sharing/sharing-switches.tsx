import type { PatientDocument } from '@portal/contract/documents';
import { MAX_SHARED_DOCUMENT_COUNT, type SharingSelection } from '@portal/contract/sharing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { AppText } from '../../ui/app-text';
import { ListGroup, SwitchRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { INDICATOR_ICONS } from '../indicators/indicator-icons';
import { useLatestIndicators } from '../indicators/indicator-queries';
import { useReadingFormat } from '../indicators/use-reading-format';

interface SelectionProps {
  selection: SharingSelection;
  onChange: (selection: SharingSelection) => void;
}

function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((otherItem) => otherItem !== item) : [...items, item];
}

export function IndicatorSwitches({ selection, onChange }: SelectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatReading } = useReadingFormat();
  const latestQuery = useLatestIndicators();
  const { indicatorTypes } = selection;

  return (
    <QueryView query={latestQuery}>
      {({ items }) =>
        items.length === 0 ? (
          <AppText>{t('sharing.noIndicators')}</AppText>
        ) : (
          <ListGroup>
            {items.map((entry) => (
              <SwitchRow
                key={entry.type}
                icon={INDICATOR_ICONS[entry.type]}
                title={t(`indicators.types.${entry.type}`)}
                subtitle={formatReading(entry)}
                value={indicatorTypes.includes(entry.type)}
                onChange={() =>
                  onChange({ ...selection, indicatorTypes: toggleItem(indicatorTypes, entry.type) })
                }
              />
            ))}
          </ListGroup>
        )
      }
    </QueryView>
  );
}

export function DocumentSwitch({
  document,
  selection,
  onChange,
}: SelectionProps & { document: PatientDocument }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { documentIds } = selection;
  const isSelected = documentIds.includes(document.id);

  return (
    <ListGroup>
      <SwitchRow
        title={`${t(`documents.categories.${document.category}`)}, ${formatDate(document.date)}`}
        subtitle={document.facility}
        value={isSelected}
        isDisabled={!isSelected && documentIds.length >= MAX_SHARED_DOCUMENT_COUNT}
        onChange={() =>
          onChange({ ...selection, documentIds: toggleItem(documentIds, document.id) })
        }
      />
    </ListGroup>
  );
}
