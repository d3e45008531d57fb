import { getPharmacyGroup, sortPharmacies, type Pharmacy } from '@portal/contract/pharmacies';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../time/use-now';
import { useRelativeTime } from '../../time/use-relative-time';
import { AppText } from '../../ui/app-text';
import { Column } from '../../ui/layout';
import { ListScreen } from '../../ui/list-screen';
import type { ViewableQuery } from '../../ui/query-view';
import { PharmacyCard } from './pharmacy-card';
import { hasDutyEnded } from './use-saved-pharmacies';

interface PharmacyListScreenProps {
  heading: string;
  query: ViewableQuery<Pharmacy[]>;
  footer?: ReactNode;
}

export function PharmacyListScreen({ heading, query, footer }: PharmacyListScreenProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useRelativeTime();
  const now = useNow();

  // A duty can start or end while the screen is open, also when the list cannot be refetched.
  const pharmacies =
    query.data &&
    sortPharmacies(query.data, now).filter((pharmacy) => !hasDutyEnded(pharmacy, now));
  // Each city can have its own source. The first row's source is the one that covers the user.
  const updatedAt = pharmacies?.[0]?.updatedAt;

  return (
    <ListScreen
      title={t('pharmacies.title')}
      header={
        <Column>
          <AppText role="heading" variant="bodyStrong">
            {heading}
          </AppText>
          {updatedAt ? (
            <AppText variant="caption" color="textSecondary">
              {t('pharmacies.updatedAt', { time: formatAge(updatedAt) })}
            </AppText>
          ) : null}
        </Column>
      }
      query={{ ...query, data: pharmacies }}
      getSectionTitle={(pharmacy) => t(`pharmacies.groups.${getPharmacyGroup(pharmacy, now)}`)}
      renderItem={(pharmacy) => <PharmacyCard pharmacy={pharmacy} now={now} />}
      emptyState={{
        icon: Pill,
        title: t('pharmacies.empty'),
        message: t('pharmacies.emptyHint'),
        action: { label: t('common.retry'), onPress: () => void query.refetch() },
      }}
      footer={footer}
    />
  );
}
