import { serviceTypeSchema } from '@portal/contract/home-care-catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppConfiguration } from '../../api/app-configuration-provider';
import { EmergencyCallButton } from '../../ui/contact-buttons';
import { ListGroup } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { RequestTypeRow } from './request-type-row';

export function ServicesScreen(): ReactNode {
  const { t } = useTranslation();
  const { emergencyPhone } = useAppConfiguration();

  return (
    <Screen title={t('homeCare.services')} hasPatientData>
      <ListGroup>
        {serviceTypeSchema.options.map((type) => (
          <RequestTypeRow key={type} type={type} />
        ))}
      </ListGroup>
      <Notice tone="neutral" message={t('homeCare.emergency', { emergencyPhone })}>
        <EmergencyCallButton variant="text" />
      </Notice>
    </Screen>
  );
}
