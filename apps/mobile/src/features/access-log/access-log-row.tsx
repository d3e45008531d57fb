import type { AccessLogEntry, LoggedActorKind } from '@portal/contract/access-log';
import { getClockTime } from '@portal/contract/calendar-dates';
import Hospital from 'lucide-react-native/icons/hospital';
import IdCard from 'lucide-react-native/icons/id-card';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/app-text';
import type { IconComponent } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import type { Tint } from '../../ui/theme';

const APPEARANCE_BY_ACTOR_KIND: Record<LoggedActorKind, { icon: IconComponent; tone: Tint }> = {
  caregiver: { icon: UsersRound, tone: 'purple' },
  staff: { icon: IdCard, tone: 'info' },
  clinician: { icon: Stethoscope, tone: 'success' },
  integration: { icon: Hospital, tone: 'neutral' },
};

export function AccessLogRow({ entry }: { entry: AccessLogEntry }): ReactNode {
  const { t } = useTranslation();
  const { actorKind, actorName, action, recordKind, occurredAt } = entry;

  return (
    <ListRow
      {...APPEARANCE_BY_ACTOR_KIND[actorKind]}
      title={actorName}
      subtitle={`${t(`access.actorKinds.${actorKind}`)} · ${getClockTime(occurredAt)}`}
    >
      <AppText variant="caption">
        {t(`access.actions.${action}`)}: {t(`access.recordKinds.${recordKind}`)}
      </AppText>
    </ListRow>
  );
}
