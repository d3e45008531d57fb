import type { LineItem } from '@portal/contract/home-care-catalogue';
import { sumPrices } from '@portal/contract/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { AppText } from '../../ui/app-text';
import { Column, Row } from '../../ui/layout';
import { ListGroup } from '../../ui/list-row';
import { SPACING } from '../../ui/theme';

interface PriceLineProps {
  label: string;
  price: number;
  currency: string;
  variant?: 'body' | 'bodyStrong';
}

export function PriceLine({
  label,
  price,
  currency,
  variant = 'bodyStrong',
}: PriceLineProps): ReactNode {
  const { formatMoney } = useFormatters();

  return (
    <Row isWrapping style={styles.line}>
      <AppText variant={variant} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={variant} style={styles.price}>
        {formatMoney(price, currency)}
      </AppText>
    </Row>
  );
}

/** The tests of a package and the hospital's description, which can say how to prepare. */
export function ItemDescription({ item }: { item: LineItem }): ReactNode {
  const testNames = item.tests.map((test) => test.name).join(', ');

  return (
    <>
      {testNames ? <AppText variant="caption">{testNames}</AppText> : null}
      {item.description ? (
        <AppText variant="caption" color="textSecondary">
          {item.description}
        </AppText>
      ) : null}
    </>
  );
}

export function PriceCard({ items, currency }: { items: LineItem[]; currency: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <ListGroup>
      {items.map((item, index) => (
        <Column key={index} accessible gap="xs" style={styles.row}>
          <PriceLine variant="body" label={item.name} price={item.price} currency={currency} />
          <ItemDescription item={item} />
        </Column>
      ))}
      <Column accessible role="summary" style={styles.row}>
        <PriceLine label={t('homeCare.total')} price={sumPrices(items)} currency={currency} />
      </Column>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  line: { alignItems: 'flex-start', rowGap: 0 },
  // A price that needs more than the other half, as at a large font scale, wraps to its own line.
  label: { flexBasis: '50%', flexGrow: 1 },
  price: { fontVariant: ['tabular-nums'] },
});
