import {
  targetTypeSchema,
  type IndicatorTarget,
  type LimitName,
  type TargetType,
} from '@portal/contract/indicator-targets';
import { chartRangeSchema, type ChartRange } from '@portal/contract/indicators';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { closeScreen } from '../../navigation/open-screen';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { useFirstDefinedValue } from '../../react/use-first-defined-value';
import { useSelectedProfile } from '../../session/profile-context';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { DestructiveButton } from '../../ui/destructive-button';
import { Card } from '../../ui/card';
import { TextField } from '../../ui/forms/text-field';
import { ErrorNotice } from '../../ui/notice';
import { QueryFallback } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { TileGrid } from '../../ui/tile-grid';
import { useIndicatorChart, useReplaceTarget } from './indicator-queries';
import { getNumberFieldProps } from './number-field-props';
import { formatSavedTarget, validateTargetForm, type TargetFormValues } from './target-form-values';
import { useUnitPreferences } from './unit-preferences-provider';
import { useReadingFormat } from './use-reading-format';

interface LimitFieldsProps {
  control: Control<TargetFormValues, unknown, IndicatorTarget>;
  type: TargetType;
  unit: string;
  seriesName: string;
  fieldNames: { lower: LimitName; upper: LimitName };
}

function LimitFields({ control, type, unit, seriesName, fieldNames }: LimitFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatUnit } = useReadingFormat();
  const title = `${seriesName} (${formatUnit(type, unit)})`;

  return (
    <Section title={title}>
      <Card>
        <TileGrid>
          {(['lower', 'upper'] as const).map((bound) => (
            <TextField
              {...getNumberFieldProps(type)}
              key={bound}
              control={control}
              name={fieldNames[bound]}
              label={t(`indicators.target.${bound}`)}
              aria-label={`${t(`indicators.target.${bound}`)}: ${title}`}
            />
          ))}
        </TileGrid>
      </Card>
    </Section>
  );
}

function RemoveTargetButton({
  type,
  onRemoved,
}: {
  type: TargetType;
  onRemoved: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const profile = useSelectedProfile();
  const removal = useReplaceTarget(type, onRemoved);

  return (
    <>
      <ErrorNotice error={removal.error} />
      <DestructiveButton
        label={t('indicators.target.remove')}
        confirmation={{
          title: t('indicators.target.removeQuestion'),
          message: [profile.name, t(`indicators.types.${type}`)].join('\n'),
        }}
        isLoading={removal.isPending}
        onConfirm={() => removal.start(null)}
      />
    </>
  );
}

function TargetForm({
  type,
  savedTarget,
}: {
  type: TargetType;
  savedTarget: IndicatorTarget | null;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { getUnit } = useUnitPreferences();
  // Another phone can change the account's unit, which must not reinterpret the typed text.
  const [unit] = useState(() => getUnit(type));

  const context = { type, unit, savedTarget, formatNumber, t };
  const { control, handleSubmit, formState } = useForm<TargetFormValues, unknown, IndicatorTarget>({
    resolver: (values) => validateTargetForm(values, context),
    defaultValues: formatSavedTarget(context),
  });
  const { allowLeaving } = useDiscardConfirmation(formState.isDirty);

  function closeForm(): void {
    allowLeaving();
    closeScreen();
  }

  const saving = useReplaceTarget(type, closeForm);
  const isBloodPressure = type === 'bloodPressure';
  const fieldProps = { control, type, unit };

  return (
    <Screen
      title={t('indicators.target.title')}
      hasPatientData
      footer={
        <>
          <ErrorNotice error={saving.error} />
          <Button
            label={t('common.save')}
            isLoading={saving.isPending}
            onPress={() => void handleSubmit(saving.start)()}
          />
        </>
      }
    >
      <AppText variant="caption" color="textSecondary">
        {t('indicators.target.explanation')}
      </AppText>
      <LimitFields
        {...fieldProps}
        seriesName={t(isBloodPressure ? 'indicators.systolic' : `indicators.types.${type}`)}
        fieldNames={{ lower: 'min', upper: 'max' }}
      />
      {isBloodPressure && (
        <LimitFields
          {...fieldProps}
          seriesName={t('indicators.diastolic')}
          fieldNames={{ lower: 'diastolicMin', upper: 'diastolicMax' }}
        />
      )}
      {savedTarget && <RemoveTargetButton type={type} onRemoved={closeForm} />}
    </Screen>
  );
}

function ChartTargetForm({ type, range }: { type: TargetType; range: ChartRange }): ReactNode {
  const { t } = useTranslation();
  const chartQuery = useIndicatorChart(type, range);
  // A failed refetch must not unmount the form with its input.
  const chart = useFirstDefinedValue(chartQuery.data);
  if (chart) return <TargetForm type={type} savedTarget={chart.target} />;

  return (
    <Screen title={t('indicators.target.title')} hasPatientData>
      <QueryFallback query={chartQuery} />
    </Screen>
  );
}

/** `range` names the cached chart that has the saved target. */
export function TargetScreen(): ReactNode {
  const profile = useSelectedProfile();
  const parameters = useLocalSearchParams();
  const type = targetTypeSchema.safeParse(parameters.type).data;
  const range = chartRangeSchema.catch('month').parse(parameters.range);
  if (!type) return <Redirect href="/indicators" />;

  return <ChartTargetForm key={`${profile.id}/${type}`} type={type} range={range} />;
}
