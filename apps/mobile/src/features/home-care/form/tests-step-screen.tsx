import { MAX_TEST_COUNT, type CatalogueItem } from '@portal/contract/home-care-catalogue';
import { sumPrices } from '@portal/contract/money';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../../react/use-debounced-value';
import { AppText } from '../../../ui/app-text';
import { Button } from '../../../ui/button';
import { SegmentedTabs } from '../../../ui/choices';
import { SearchField } from '../../../ui/forms/search-field';
import { Column } from '../../../ui/layout';
import { ListScreen } from '../../../ui/list-screen';
import { useCatalogue } from '../home-care-queries';
import { PriceLine } from '../price-card';
import { CatalogueOption } from './catalogue-option';
import { useRequestForm } from './request-draft';
import { useRequestStep } from './use-request-step';

const VIEWS = ['allTests', 'selectedTests'] as const;

function RunningTotal({ tests }: { tests: CatalogueItem[] }): ReactNode {
  const { t } = useTranslation();
  const [firstTest] = tests;

  if (!firstTest) return <AppText color="textSecondary">{t('homeCare.form.testRequired')}</AppText>;
  if (tests.length > MAX_TEST_COUNT) {
    return (
      <AppText color="danger">{t('homeCare.form.tooManyTests', { limit: MAX_TEST_COUNT })}</AppText>
    );
  }

  return (
    <PriceLine
      label={t('homeCare.testCount', { count: tests.length })}
      price={sumPrices(tests)}
      currency={firstTest.currency}
    />
  );
}

export function TestsStepScreen(): ReactNode {
  const { t } = useTranslation();
  const { form } = useRequestForm();
  const { screenProps, header, submitStep } = useRequestStep('tests');
  const { field } = useController({ control: form.control, name: 'items' });
  const [view, setView] = useState<(typeof VIEWS)[number]>('allTests');
  const [search, setSearch] = useState('');
  const catalogueQuery = useCatalogue('labTest', useDebouncedValue(search));

  const selectedTests = field.value;
  // This view also lists a test that has left the catalogue, so that the user can remove it.
  const selectionQuery = { data: selectedTests, error: null, refetch: catalogueQuery.refetch };

  function isSelected(test: CatalogueItem): boolean {
    return selectedTests.some(({ id }) => id === test.id);
  }

  function toggleTest(test: CatalogueItem): void {
    const otherTests = selectedTests.filter(({ id }) => id !== test.id);
    field.onChange(isSelected(test) ? otherTests : [...otherTests, test]);
  }

  return (
    <ListScreen
      {...screenProps}
      header={
        <>
          {header}
          <SegmentedTabs
            options={VIEWS.map((value) => ({ value, label: t(`homeCare.form.${value}.label`) }))}
            value={view}
            onChange={setView}
          />
          {view === 'allTests' && (
            <SearchField
              label={t('homeCare.form.searchTests')}
              value={search}
              onChange={setSearch}
            />
          )}
        </>
      }
      query={view === 'allTests' ? catalogueQuery : selectionQuery}
      renderItem={(test) => (
        <CatalogueOption
          role="checkbox"
          item={test}
          isChecked={isSelected(test)}
          onPress={() => toggleTest(test)}
        />
      )}
      emptyState={{
        icon: SearchX,
        title: t(`homeCare.form.${view}.emptyTitle`),
        message: t(`homeCare.form.${view}.emptyMessage`),
      }}
      footer={
        <>
          <Column accessible role="summary" aria-live="polite">
            <RunningTotal tests={selectedTests} />
          </Column>
          <Button
            label={t('common.continue')}
            isDisabled={selectedTests.length === 0 || selectedTests.length > MAX_TEST_COUNT}
            onPress={submitStep}
          />
        </>
      }
    />
  );
}
