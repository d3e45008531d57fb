import type { CatalogueItem } from '@portal/contract/home-care-catalogue';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { ItemDescription, PriceLine } from '../price-card';

const ICONS_BY_ROLE = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

interface CatalogueOptionProps {
  role: keyof typeof ICONS_BY_ROLE;
  item: CatalogueItem;
  isChecked: boolean;
  onPress: () => void;
}

export function CatalogueOption({
  role,
  item,
  isChecked,
  onPress,
}: CatalogueOptionProps): ReactNode {
  const colors = useColors();
  const icons = ICONS_BY_ROLE[role];
  const checkedStyle = { borderColor: colors.brand, backgroundColor: colors.brandSurface };

  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress}>
      <Card style={[styles.card, isChecked && checkedStyle]}>
        {isChecked ? (
          <Icon icon={icons.checked} />
        ) : (
          <Icon icon={icons.unchecked} color="outline" />
        )}
        <Column isFlexible gap="xs">
          <PriceLine label={item.name} price={item.price} currency={item.currency} />
          <ItemDescription item={item} />
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row' } });
