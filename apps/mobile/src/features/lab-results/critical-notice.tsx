import { isCriticalFlag, type LabValue } from '@portal/contract/lab-results';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppConfiguration } from '../../api/app-configuration-provider';
import { EmergencyCallButton, HospitalCallButton } from '../../ui/contact-buttons';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';

// More names would push the call buttons off a small screen.
const MAX_NAMED_VALUE_COUNT = 3;

/** Renders nothing when no value is critical. */
export function CriticalNotice({ values }: { values: LabValue[] }): ReactNode {
  const { t } = useTranslation();
  const { emergencyPhone } = useAppConfiguration();

  const findings = values.flatMap(({ name, flag }) =>
    isCriticalFlag(flag) ? t(`labResults.criticalTitles.${flag}`, { name }) : [],
  );
  if (findings.length === 0) return null;

  const title =
    findings.length > MAX_NAMED_VALUE_COUNT
      ? t('labResults.criticalCount', { criticalCount: findings.length })
      : findings.join('\n');

  return (
    <Notice
      tone="danger"
      title={title}
      message={t('labResults.criticalNotice', { emergencyPhone })}
    >
      <Row isWrapping gap="sm">
        <HospitalCallButton variant="emergency" />
        <EmergencyCallButton variant="emergencySecondary" />
      </Row>
    </Notice>
  );
}
