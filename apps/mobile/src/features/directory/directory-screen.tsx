import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../react/use-debounced-value';
import { SegmentedTabs } from '../../ui/choices';
import { SearchField } from '../../ui/forms/search-field';
import { ListScreen } from '../../ui/list-screen';
import type { EmptyStateProps } from '../../ui/state-views';
import { DoctorRow, HospitalRow, UnitRow } from './directory-rows';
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
      isGrouped
      renderItem={(doctor) => <DoctorRow doctor={doctor} />}
    />
  );
}

function UnitList({ search, ...screenProps }: ResultListProps): ReactNode {
  return (
    <ListScreen
      {...screenProps}
      query={useUnits({ search })}
      isGrouped
      renderItem={(unit) => <UnitRow unit={unit} subtitle={unit.hospital.name} />}
    />
  );
}

function HospitalList({ search, ...screenProps }: ResultListProps): ReactNode {
  return (
    <ListScreen
      {...screenProps}
      query={useHospitals({ search })}
      isGrouped
      renderItem={(hospital) => <HospitalRow hospital={hospital} />}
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
          <SearchField
            label={t(category === 'doctors' ? 'directory.searchDoctors' : 'directory.search')}
            value={search}
            onChange={setSearch}
          />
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
