import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { Column } from './layout';
import { RADIUS, SPACING, useColors } from './theme';

/** `fraction` is from 0 to 1. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const colors = useColors();
  const percent = Math.round(100 * Math.min(fraction, 1));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.divider }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.brand }]} />
    </View>
  );
}

/** The progress and the question of one step in a flow. */
export function StepHeader({
  stepNumber,
  stepCount,
  question,
  choices = [],
}: {
  stepNumber: number;
  stepCount: number;
  question: string;
  /** Earlier answers, shown after the step number. */
  choices?: string[];
}): ReactNode {
  const { t } = useTranslation();
  const label = t('common.step', { stepNumber, stepCount });

  return (
    <Column gap="sm">
      <AppText aria-hidden={choices.length === 0} variant="caption" color="textSecondary">
        {[label, ...choices].join(' · ')}
      </AppText>
      <ProgressBar fraction={stepNumber / stepCount} label={label} />
      <AppText variant="heading" style={styles.question}>
        {question}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.full },
  question: { marginTop: SPACING.sm },
});
