import { useLocalSearchParams } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { AppText } from '../../ui/app-text';
import { ListGroup, ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import type { ViewableQuery } from '../../ui/query-view';
import { PharmacyListScreen } from './pharmacy-list-screen';
import { useAreaPharmacies, usePharmacyCities } from './pharmacy-queries';
import { isInArea, useSavedPharmacies } from './use-saved-pharmacies';

interface AreaPickerProps {
  header: ReactNode;
  query: ViewableQuery<string[]>;
  onSelect: (name: string) => void;
}

function AreaPicker({ header, query, onSelect }: AreaPickerProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ListScreen
      title={t('pharmacies.title')}
      header={header}
      query={{ ...query, data: query.data?.map((name) => ({ id: name })) }}
      isGrouped
      renderItem={({ id: name }) => <ListRow title={name} onPress={() => onSelect(name)} />}
      emptyState={{ icon: Pill, title: t('pharmacies.empty'), message: t('pharmacies.emptyHint') }}
    />
  );
}

export function CityListScreen({ notice }: { notice?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = usePharmacyCities();

  return (
    <AreaPicker
      header={
        <>
          {notice}
          <AppText variant="subheading">{t('pharmacies.chooseCity')}</AppText>
        </>
      }
      query={{ data: data?.items.map(({ city }) => city), error, refetch }}
      onSelect={(city) => openScreen({ pathname: '/pharmacies/districts', params: { city } })}
    />
  );
}

export function DistrictListScreen(): ReactNode {
  const { t } = useTranslation();
  const { city } = useLocalSearchParams<{ city: string }>();
  const { data, error, refetch } = usePharmacyCities();
  const districts = data?.items.flatMap((item) => (item.city === city ? item.districts : []));

  return (
    <AreaPicker
      header={
        <>
          <AppText variant="subheading">{t('pharmacies.chooseDistrict', { city })}</AppText>
          <ListGroup>
            <ListRow
              icon={MapPin}
              title={t('pharmacies.allDistricts')}
              onPress={() => openScreen({ pathname: '/pharmacies/area', params: { city } })}
            />
          </ListGroup>
        </>
      }
      query={{ data: districts, error, refetch }}
      onSelect={(district) =>
        openScreen({ pathname: '/pharmacies/area', params: { city, district } })
      }
    />
  );
}

export function AreaPharmaciesScreen(): ReactNode {
  const { city, district } = useLocalSearchParams<{ city: string; district?: string }>();
  const { data, error, refetch } = useAreaPharmacies({ city, district });
  const savedPharmacies = useSavedPharmacies(data?.items).filter((pharmacy) =>
    isInArea(pharmacy, { city, district }),
  );
  const fallback = error && savedPharmacies.length > 0 ? savedPharmacies : undefined;

  return (
    <PharmacyListScreen
      heading={district ? `${district}, ${city}` : city}
      query={{ data: data?.items ?? fallback, error, refetch }}
    />
  );
}
