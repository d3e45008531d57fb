import type { ReactNode } from 'react';
import { AppText } from './app-text';
import { Icon, type IconComponent } from './icon';
import { Row } from './layout';

/** One fact on a card, after a small icon. */
export function IconLine({
  icon,
  text,
  isStrong,
}: {
  icon: IconComponent;
  text: string;
  isStrong?: boolean;
}): ReactNode {
  return (
    <Row gap="sm">
      <Icon icon={icon} size={18} color={isStrong ? 'brand' : 'textSecondary'} />
      <AppText
        variant={isStrong ? 'bodyStrong' : 'caption'}
        color={isStrong ? 'text' : 'textSecondary'}
      >
        {text}
      </AppText>
    </Row>
  );
}
