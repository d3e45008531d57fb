import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../ports/portal-dependencies';
import { useProfiles } from '../session/profile-context';

/** Asks before leaving a form with unsaved input. After a save, call `allowLeaving` and navigate. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): { allowLeaving: () => void } {
  const { t } = useTranslation();
  const { dialogs } = useDependencies();
  const { isSelectionLost } = useProfiles();
  const [isLeavingAllowed, setIsLeavingAllowed] = useState(false);

  async function confirmLeaving(repeatNavigation: () => void): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
    if (!isConfirmed) return;

    setIsLeavingAllowed(true);
    repeatNavigation();
  }

  // A form for a relative whose consent has ended must close, or it would save to the self profile.
  const isPrevented = hasUnsavedInput && !isLeavingAllowed && !isSelectionLost;
  const disablePrevention = usePreventRemove(
    isPrevented,
    ({ repeat }) => void confirmLeaving(repeat),
  );

  return {
    allowLeaving: () => {
      setIsLeavingAllowed(true);
      disablePrevention();
    },
  };
}
