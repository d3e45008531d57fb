import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../ports/portal-dependencies';

/** Asks before the End control, the back gesture or a link closes a consultation in progress. */
export function useHangUpConfirmation(isInConsultation: boolean): void {
  const { t } = useTranslation();
  const { dialogs } = useDependencies();
  const [isConfirmed, setIsConfirmed] = useState(false);

  async function confirmHangUp(repeatNavigation: () => void): Promise<void> {
    if (!(await dialogs.confirmAction(t('videoCalls.hangUp', { returnObjects: true })))) return;

    setIsConfirmed(true);
    repeatNavigation();
  }

  usePreventRemove(isInConsultation && !isConfirmed, ({ repeat }) => void confirmHangUp(repeat));
}
