import type { SavedAddress } from '@portal/contract/home-care';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../../ports/portal-dependencies';
import { IconButton } from '../../../../ui/button';
import { FieldFrame } from '../../../../ui/forms/field-frame';
import { Column, Row } from '../../../../ui/layout';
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
          <Row key={id} gap="xs">
            <Column isFlexible>
              <ListRow
                icon={MapPin}
                tone="teal"
                title={address}
                isSelected={address === value}
                onPress={() => onChange(address)}
              />
            </Column>
            <IconButton
              icon={Trash}
              color="textSecondary"
              label={`${t('homeCare.form.removeAddress')}: ${address}`}
              onPress={() => void confirmDeletion({ id, address })}
            />
          </Row>
        ))}
      </ListGroup>
      <ErrorNotice error={deletion.error} />
    </FieldFrame>
  );
}
