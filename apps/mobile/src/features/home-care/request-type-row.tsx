import type { HomeCareType } from '@portal/contract/home-care';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { openStep, useRequestSteps } from './form/request-steps';
import { ICON_BY_TYPE, TINT_BY_TYPE } from './request-appearance';

/** Opens the form for a new request of `type`. */
export function RequestTypeRow({ type }: { type: HomeCareType }): ReactNode {
  const { t } = useTranslation();
  const [firstStep] = useRequestSteps(type);

  return (
    <ListRow
      icon={ICON_BY_TYPE[type]}
      tone={TINT_BY_TYPE[type]}
      title={t(`homeCare.types.${type}`)}
      subtitle={t(`homeCare.typeDescriptions.${type}`)}
      onPress={() => openStep(type, firstStep)}
    />
  );
}
