import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { AppText } from '../app-text';
import { Icon } from '../icon';
import { Column, Row } from '../layout';
import { useAnnouncement } from '../use-announcement';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label, hint and error around an input. The error is announced to screen readers. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);

  return (
    <Column gap="sm">
      <Column>
        <AppText variant="bodyStrong">{label}</AppText>
        {hint ? (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        ) : null}
      </Column>
      {children}
      {error ? (
        <Row accessible role="alert" gap="xs" style={{ alignItems: 'flex-start' }}>
          <Icon icon={CircleAlert} color="danger" size={20} />
          <AppText variant="captionStrong" color="danger">
            {error}
          </AppText>
        </Row>
      ) : null}
    </Column>
  );
}
