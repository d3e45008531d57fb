import type { TimelineItem, TimelineKind } from '@portal/contract/timeline';
import type { TFunction } from 'i18next';
import FileText from 'lucide-react-native/icons/file-text';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { openScreen } from '../../navigation/open-screen';
import { useRelativeTime } from '../../time/use-relative-time';
import { AppText } from '../../ui/app-text';
import { ListRow } from '../../ui/list-row';
import { RECORD_APPEARANCE } from '../../ui/record-appearance';
import { StatusBadge } from '../../ui/status-badge';
import { TONE_BY_STATUS as TONE_BY_APPOINTMENT_STATUS } from '../appointments/appointment-appearance';
import { getStatusBadge } from '../clinical-lists/item-badges';
import { TONE_BY_STATUS as TONE_BY_REQUEST_STATUS } from '../home-care/request-appearance';
import { getReportBadge } from '../lab-results/lab-badges';

const MAX_DETAIL_LINE_COUNT = 2;
const UNKNOWN_KIND_APPEARANCE = { icon: FileText, tone: 'neutral' } as const;

/** A kind that is newer than this app has no entry, and its row opens no screen. */
const PATH_BY_KIND: Record<TimelineKind, string | undefined> = {
  visit: '/visits',
  labReport: '/lab-results',
  document: '/records',
  appointment: '/appointments',
  homeCare: '/home-care',
  medication: '/clinical-items',
  allergy: '/clinical-items',
  condition: '/clinical-items',
  immunization: '/clinical-items',
};

interface ItemDescription {
  title: string;
  /** What kind of record it is, when `title` does not say. */
  category?: string;
  badge?: ComponentProps<typeof StatusBadge>;
}

function describeItem(item: TimelineItem, t: TFunction): ItemDescription {
  const { title } = item;
  const kindName = t(`timeline.kinds.${item.kind}`);

  switch (item.kind) {
    case 'labReport':
      return {
        title,
        category: item.type === 'laboratory' ? kindName : t(`labResults.categories.${item.type}`),
        badge: getReportBadge(item, t),
      };
    case 'document': {
      const category = t(`documents.categories.${item.type}`);
      return title ? { title, category } : { title: category, category: kindName };
    }
    case 'appointment': {
      const status = item.isAttendanceUnconfirmed ? 'past' : item.status;
      return {
        title,
        category: item.type === 'video' ? t('appointments.kinds.video') : kindName,
        badge: {
          label: t(`appointments.statuses.${status}`),
          tone: TONE_BY_APPOINTMENT_STATUS[status],
        },
      };
    }
    case 'homeCare':
      return {
        title: t(`homeCare.types.${item.type}`),
        category: kindName,
        badge: {
          label: t(`homeCare.statuses.${item.status}`),
          tone: TONE_BY_REQUEST_STATUS[item.status],
        },
      };
    case 'medication':
    case 'allergy':
    case 'condition':
      return { title, category: kindName, badge: getStatusBadge(item, t) };
    default:
      return title ? { title, category: kindName } : { title: kindName };
  }
}

/** The `date` of a clinical item only orders it, and can be more precise than what is known. */
function useDateText(item: TimelineItem): string {
  const { formatPartialDate } = useFormatters();
  const { formatRelativeDate } = useRelativeTime();

  if (!('startDate' in item)) return formatRelativeDate(item.date);
  return item.startDate ? formatPartialDate(item.startDate, 'medium') : item.dateText;
}

interface TimelineRowProps {
  item: TimelineItem;
  /** Adds lines such as the doctor and the diagnosis. */
  hasDetails?: boolean;
}

export function TimelineRow({ item, hasDetails = false }: TimelineRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useRelativeTime();
  const { title, category, badge } = describeItem(item, t);
  const dateText = useDateText(item);
  const path = PATH_BY_KIND[item.kind];
  const details = hasDetails ? item.details.filter((detail) => detail !== title) : [];
  const hasCategory = hasDetails || !badge;
  const followUpDate = item.kind === 'visit' && item.followUpDate;

  return (
    <ListRow
      {...(path ? RECORD_APPEARANCE[item.kind] : UNKNOWN_KIND_APPEARANCE)}
      title={title}
      subtitle={[dateText, hasCategory && category].filter(Boolean).join(' · ')}
      badge={badge && <StatusBadge {...badge} />}
      onPress={path ? () => openScreen(`${path}/${item.id}`) : undefined}
    >
      {details.map((detail, index) => (
        <AppText key={index} variant="caption" numberOfLines={MAX_DETAIL_LINE_COUNT}>
          {detail}
        </AppText>
      ))}
      {followUpDate ? (
        <AppText variant="captionStrong" color="brand">
          {t('timeline.followUpOn', { date: formatRelativeDate(followUpDate) })}
        </AppText>
      ) : null}
    </ListRow>
  );
}
