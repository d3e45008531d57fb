import type { SavedAddress } from '@portal/contract/home-care';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../../ports/portal-dependencies';
import { FieldFrame } from '../../../../ui/forms/field-frame';
import { ListGroup, ListRow } from '../../../../ui/list-row';
import { ErrorNotice } from '../../../../ui/notice';
import { useDeleteSavedAddress } from '../../home-care-queries';

interface SavedAddressListProps {
  addresses: SavedAddress[];
  value: string;
  onChange: (address: string) => void;
}

/** Renders nothing when `addresses` is empty. */
export function SavedAddressList({ addresses, value, onChange }: SavedAddressListProps): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useDependencies();
  const deletion = useDeleteSavedAddress();
  if (addresses.length === 0) return null;

  async function confirmDeletion({ id, address }: SavedAddress): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: t('homeCare.form.removeAddressQuestion'),
      message: address,
      confirmLabel: t('homeCare.form.removeAddress'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) deletion.start(id);
  }

  return (
    <FieldFrame label={t('homeCare.form.savedAddresses')}>
      <ListGroup>
        {addresses.map(({ id, address }) => (
          <ListRow
            key={id}
            title={address}
            isSelected={address === value}
            onPress={() => onChange(address)}
            action={{
              label: t('homeCare.form.removeAddress'),
              onPress: () => void confirmDeletion({ id, address }),
            }}
          />
        ))}
      </ListGroup>
      <ErrorNotice error={deletion.error} />
    </FieldFrame>
  );
}
