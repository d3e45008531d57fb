import type { ReactNode } from 'react';
import { AppText } from './app-text';
import { Button } from './button';
import { Column, Row } from './layout';
import { SPACING } from './theme';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Row isWrapping style={{ justifyContent: 'space-between' }}>
        <AppText variant="subheading">{title}</AppText>
        {action && (
          <Button
            variant="text"
            accessibilityLabel={`${action.label}: ${title}`}
            style={{ marginVertical: -SPACING.md }}
            {...action}
          />
        )}
      </Row>
      {children}
    </Column>
  );
}
