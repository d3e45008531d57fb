import type { TimelineItem, TimelineKind } from '@portal/contract/timeline';
import type { TFunction } from 'i18next';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { openScreen } from '../../navigation/open-screen';
import { AppText } from '../../ui/app-text';
import type { IconComponent } from '../../ui/icon';
import { ListGroup, ListRow } from '../../ui/list-row';
import { StatusBadge } from '../../ui/status-badge';
import { TONE_BY_STATUS as TONE_BY_APPOINTMENT_STATUS } from '../appointments/appointment-appearance';
import { TONE_BY_STATUS as TONE_BY_REQUEST_STATUS } from '../home-care/request-appearance';

const MAX_DETAIL_LINE_COUNT = 2;

/** A kind that is newer than this app has no entry, and its row opens no screen. */
const KIND_PROPERTIES: Record<TimelineKind, { icon: IconComponent; basePath: string } | undefined> =
  {
    visit: { icon: Stethoscope, basePath: '/visits' },
    labReport: { icon: FlaskConical, basePath: '/lab-results' },
    document: { icon: FileText, basePath: '/records' },
    appointment: { icon: CalendarDays, basePath: '/appointments' },
    homeCare: { icon: HandHeart, basePath: '/home-care' },
  };

interface ItemDescription {
  title: string;
  details: string[];
  badge?: ComponentProps<typeof StatusBadge>;
}

function describeItem(item: TimelineItem, t: TFunction): ItemDescription {
  const { title, details } = item;

  switch (item.kind) {
    case 'document':
      return { title: t(`documents.categories.${item.type}`), details };
    case 'appointment': {
      const status = item.isAttendanceUnconfirmed ? 'past' : item.status;
      return {
        title,
        details: [...details, t(`appointments.kinds.${item.type}`)],
        badge: {
          label: t(`appointments.statuses.${status}`),
          tone: TONE_BY_APPOINTMENT_STATUS[status],
        },
      };
    }
    case 'homeCare':
      return {
        title: t(`homeCare.types.${item.type}`),
        details,
        badge: {
          label: t(`homeCare.statuses.${item.status}`),
          tone: TONE_BY_REQUEST_STATUS[item.status],
        },
      };
    default:
      return { title: title || t(`timeline.kinds.${item.kind}`), details };
  }
}

function describeKind(item: TimelineItem, t: TFunction): string {
  return item.kind === 'labReport' && item.type !== 'laboratory'
    ? t(`labResults.categories.${item.type}`)
    : t(`timeline.kinds.${item.kind}`);
}

export function TimelineCard({ item }: { item: TimelineItem }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { icon = FileText, basePath } = KIND_PROPERTIES[item.kind] ?? {};
  const { title, details, badge } = describeItem(item, t);

  return (
    <ListGroup>
      <ListRow
        icon={icon}
        title={title}
        subtitle={`${describeKind(item, t)}, ${formatDate(item.date)}`}
        onPress={basePath ? () => openScreen(`${basePath}/${item.id}`) : undefined}
      >
        {details.map((detail, index) => (
          <AppText key={index} variant="caption" numberOfLines={MAX_DETAIL_LINE_COUNT}>
            {detail}
          </AppText>
        ))}
        {badge && <StatusBadge {...badge} />}
      </ListRow>
    </ListGroup>
  );
}
