import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Messages } from '../../i18n/message-catalogue';
import { openScreen } from '../../navigation/open-screen';
import type { IconComponent } from '../../ui/icon';
import { ListGroup, ListRow } from '../../ui/list-row';
import type { Tint } from '../../ui/theme';

interface MenuItem {
  name: keyof Messages['shell']['menu'];
  icon: IconComponent;
  tone: Tint;
  href: string;
}

export function MenuGroup({ items }: { items: MenuItem[] }): ReactNode {
  const { t } = useTranslation();

  return (
    <ListGroup>
      {items.map(({ name, icon, tone, href }) => (
        <ListRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`shell.menu.${name}.title`)}
          subtitle={t(`shell.menu.${name}.subtitle`)}
          onPress={() => openScreen(href)}
        />
      ))}
    </ListGroup>
  );
}
