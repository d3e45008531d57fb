import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import type { EntryForm } from './use-entry-form';
import { useReadingFormat } from './use-reading-format';

/** Renders nothing while `form.correction` is null. */
export function CorrectionNotice({ form }: { form: EntryForm }): ReactNode {
  const { t } = useTranslation();
  const { formatReading } = useReadingFormat();
  const { correction, confirmReading } = form;
  if (!correction) return null;

  if (correction.isAmbiguous) {
    return (
      <Notice
        tone="warning"
        title={t('indicators.correction.unitQuestion')}
        message={t('indicators.correction.unitExplanation')}
      >
        <Row gap="sm" isWrapping>
          {[correction, { reading: form.draft, unit: form.unit }].map(({ reading, unit }) => (
            <Button
              key={unit}
              label={formatReading(reading, unit)}
              style={{ flexGrow: 1 }}
              onPress={() => confirmReading(reading, unit)}
            />
          ))}
        </Row>
      </Notice>
    );
  }

  const { reading, unit } = correction;
  return (
    <Notice
      tone="warning"
      title={t('indicators.correction.title')}
      message={t(
        reading.type === 'bloodPressure'
          ? 'indicators.correction.bloodPressure'
          : 'indicators.correction.otherUnit',
      )}
    >
      <Button
        label={t('indicators.correction.accept', { reading: formatReading(reading, unit) })}
        onPress={() => confirmReading(reading, unit)}
      />
    </Notice>
  );
}
