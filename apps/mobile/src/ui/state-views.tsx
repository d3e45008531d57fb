import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorText } from '../i18n/use-error-text';
import { AppText } from './app-text';
import { Button } from './button';
import { IconTile, type IconComponent } from './icon';
import { Column } from './layout';
import { ListGroup } from './list-row';
import { SkeletonRow } from './skeleton-row';
import { SPACING, type Tone } from './theme';

export interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="md" style={styles.state}>
      <IconTile icon={icon} tone={tone} size={56} />
      <AppText variant="subheading" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

export function LoadingState({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();

  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_value, index) => (
          <SkeletonRow key={index} />
        ))}
      </ListGroup>
    </Column>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const message = useErrorText(error);

  return (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title={t('common.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingVertical: SPACING.xl, paddingHorizontal: SPACING.lg },
  action: { minWidth: 160, marginTop: SPACING.xs },
});
