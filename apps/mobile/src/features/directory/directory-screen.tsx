import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../react/use-debounced-value';
import { SegmentedTabs } from '../../ui/choices';
import { SearchField } from '../../ui/forms/search-field';
import { ListScreen } from '../../ui/list-screen';
import type { EmptyStateProps } from '../../ui/state-views';
import { DoctorCard, HospitalCard, UnitCard } from './directory-cards';
import { useDoctors, useHospitals, useUnits } from './directory-queries';

const CATEGORIES = ['doctors', 'units', 'hospitals'] as const;

interface ResultListProps {
  search: string;
  title: string;
  header: ReactNode;
  emptyState: EmptyStateProps;
}

function DoctorList({ search, ...screenProps }: ResultListProps): ReactNode {
  return (
    <ListScreen
      {...screenProps}
      query={useDoctors({ search })}
      renderItem={(doctor) => <DoctorCard doctor={doctor} />}
    />
  );
}

function UnitList({ search, ...screenProps }: ResultListProps): ReactNode {
  return (
    <ListScreen
      {...screenProps}
      query={useUnits({ search })}
      renderItem={(unit) => <UnitCard unit={unit} />}
    />
  );
}

function HospitalList({ search, ...screenProps }: ResultListProps): ReactNode {
  return (
    <ListScreen
      {...screenProps}
      query={useHospitals({ search })}
      renderItem={(hospital) => <HospitalCard hospital={hospital} />}
    />
  );
}

const LIST_BY_CATEGORY = { doctors: DoctorList, units: UnitList, hospitals: HospitalList };

export function DirectoryScreen(): ReactNode {
  const { t } = useTranslation();
  const [category, setCategory] = useState<(typeof CATEGORIES)[number]>('doctors');
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search);
  const ResultList = LIST_BY_CATEGORY[category];

  return (
    <ResultList
      search={debouncedSearch}
      title={t('directory.title')}
      header={
        <>
          <SearchField label={t('directory.search')} value={search} onChange={setSearch} />
          <SegmentedTabs
            options={CATEGORIES.map((value) => ({ value, label: t(`directory.${value}`) }))}
            value={category}
            onChange={setCategory}
          />
        </>
      }
      emptyState={{
        icon: SearchX,
        title: t('directory.noResults'),
        message: t('directory.noResultsHint'),
      }}
    />
  );
}
