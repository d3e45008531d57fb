import { serviceTypeSchema } from '@portal/contract/home-care-catalogue';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { closeScreen } from '../../../navigation/open-screen';
import { Button } from '../../../ui/button';
import { ListScreen } from '../../../ui/list-screen';
import { useCatalogue } from '../home-care-queries';
import { ICON_BY_TYPE } from '../request-appearance';
import { CatalogueOption } from './catalogue-option';
import { useRequestForm } from './request-draft';
import { useRequestStep } from './use-request-step';

/** Chooses one lab package or one service. */
export function ItemStepScreen(): ReactNode {
  const { t } = useTranslation();
  const { type, form } = useRequestForm();
  const { screenProps, header, submitStep } = useRequestStep('item');
  const { field } = useController({ control: form.control, name: 'items' });
  const catalogueQuery = useCatalogue(serviceTypeSchema.safeParse(type).data ?? 'labPackage');
  const [selectedItem] = field.value;

  return (
    <ListScreen
      {...screenProps}
      header={header}
      query={catalogueQuery}
      renderItem={(item) => (
        <CatalogueOption
          role="radio"
          item={item}
          isChecked={item.id === selectedItem?.id}
          onPress={() => field.onChange([item])}
        />
      )}
      emptyState={{
        icon: ICON_BY_TYPE[type],
        title: t('homeCare.form.notOffered'),
        message: t('homeCare.form.notOfferedHint'),
        action: { label: t('common.back'), onPress: closeScreen },
      }}
      footer={
        <Button label={t('common.continue')} isDisabled={!selectedItem} onPress={submitStep} />
      }
    />
  );
}
