import { timeWindowSchema, type HomeVisitSchedule } from '@portal/contract/home-care';
import { formatClockInterval } from '@portal/contract/home-care-schedule';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppConfiguration } from '../../api/app-configuration-provider';
import { AppText } from '../../ui/app-text';
import { FieldFrame } from '../../ui/forms/field-frame';
import { useFormField } from '../../ui/forms/use-form-field';
import { Row } from '../../ui/layout';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useScheduleText } from './use-schedule-text';

/** One row of tiles, because chips would wrap and push the calendar off a small screen. */
export function TimeWindowField(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { homeCareHours } = useAppConfiguration();
  const { formatTimeWindow } = useScheduleText();
  const { value, error, setValue } = useFormField({
    control: useFormContext<HomeVisitSchedule>().control,
    name: 'timeWindow',
    errorMessage: t('homeCare.form.timeWindowError'),
  });

  return (
    <FieldFrame label={t('homeCare.form.timeWindow')} error={error}>
      <Row role="radiogroup" gap="sm" isWrapping>
        {timeWindowSchema.options.map((timeWindow) => {
          const hours = homeCareHours?.[timeWindow];
          const isSelected = timeWindow === value;
          const textColor = isSelected ? 'onBrand' : 'text';
          const colorStyle = isSelected
            ? { backgroundColor: colors.brand, borderColor: colors.brand }
            : { backgroundColor: colors.surface, borderColor: colors.outline };

          return (
            <Touchable
              key={timeWindow}
              role="radio"
              aria-label={formatTimeWindow(timeWindow)}
              aria-checked={isSelected}
              onPress={() => setValue(timeWindow)}
              style={[styles.tile, colorStyle]}
            >
              <AppText variant="captionStrong" color={textColor} isCentered>
                {t(`homeCare.timeWindows.${timeWindow}`)}
              </AppText>
              {hours && (
                <AppText variant="caption" color={textColor} isCentered>
                  {formatClockInterval(hours)}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: SPACING.sm, borderWidth: 1, borderRadius: RADIUS.control },
});
