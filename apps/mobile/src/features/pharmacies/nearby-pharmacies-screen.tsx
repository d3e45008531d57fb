import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { useConnection } from '../../offline/connection-provider';
import { Button } from '../../ui/button';
import { CityListScreen } from './area-screens';
import {
  LocationDeniedNotice,
  LocationRequestCard,
  LocationUnavailableNotice,
} from './location-notices';
import { PharmacyListScreen } from './pharmacy-list-screen';
import { useNearbyPharmacies } from './pharmacy-queries';
import { useSavedPharmacies } from './use-saved-pharmacies';

export function NearbyPharmaciesScreen(): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useNearbyPharmacies();
  const { isOnline } = useConnection();
  const savedPharmacies = useSavedPharmacies(data?.pharmacies);

  const cannotSearch = !data?.pharmacies && (!isOnline || error !== null);
  if (cannotSearch && savedPharmacies[0]) {
    return (
      <PharmacyListScreen
        heading={t('pharmacies.savedList', { city: savedPharmacies[0].city })}
        query={{ data: savedPharmacies, error, refetch }}
      />
    );
  }

  // After a failed request, `data` can still hold the status from before the permission was granted.
  switch (error ? undefined : data?.status) {
    case 'requestable':
      return <CityListScreen notice={<LocationRequestCard onSearch={refetch} />} />;
    case 'denied':
      return <CityListScreen notice={<LocationDeniedNotice />} />;
    case 'unavailable':
      return <CityListScreen notice={<LocationUnavailableNotice onSearch={refetch} />} />;
  }

  return (
    <PharmacyListScreen
      heading={t('pharmacies.nearYou')}
      query={{ data: data?.pharmacies, error, refetch }}
      footer={
        <Button
          variant="secondary"
          label={t('pharmacies.chooseArea')}
          onPress={() => openScreen('/pharmacies/cities')}
        />
      }
    />
  );
}
