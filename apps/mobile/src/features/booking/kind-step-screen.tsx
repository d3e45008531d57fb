import { appointmentKindSchema } from '@portal/contract/slots';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppConfiguration } from '../../api/app-configuration-provider';
import { EmergencyCallButton } from '../../ui/contact-buttons';
import { ListGroup, ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { ICON_BY_KIND } from '../appointments/appointment-appearance';
import { LastDoctorCard } from '../appointments/last-visit';
import { useBookingStep } from './use-booking-step';

export function KindStepScreen(): ReactNode {
  const { t } = useTranslation();
  const { emergencyPhone } = useAppConfiguration();
  const { answers, screenProps, header, previousAnswer, submitAnswer } = useBookingStep('kind');

  return (
    <Screen {...screenProps}>
      {header}
      <ListGroup>
        {appointmentKindSchema.options.map((kind) => (
          <ListRow
            key={kind}
            icon={ICON_BY_KIND[kind]}
            title={t(`appointments.kinds.${kind}`)}
            subtitle={t(`booking.kindDescriptions.${kind}`)}
            isSelected={previousAnswer?.kind === kind}
            onPress={() => submitAnswer({ kind })}
          />
        ))}
      </ListGroup>
      {!answers.doctorId && <LastDoctorCard />}
      <Notice tone="neutral" message={t('booking.emergency', { emergencyPhone })}>
        <EmergencyCallButton variant="text" />
      </Notice>
    </Screen>
  );
}
