import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { LinkTile } from '../../ui/link-tile';
import { RECORD_APPEARANCE } from '../../ui/record-appearance';
import { useConversationOptions } from './conversation-queries';

/** Renders nothing for a profile that has no conversation and no unit to write to. */
export function ConversationsTile(): ReactNode {
  const { t } = useTranslation();
  const { data: options } = useConversationOptions();
  if (!options || (options.units.length === 0 && options.totalCount === 0)) return null;

  const { openCount } = options;
  return (
    <LinkTile
      icon={RECORD_APPEARANCE.conversation.icon}
      title={t('conversations.title')}
      subtitle={
        openCount > 0 ? t('conversations.openCount', { openCount }) : t('conversations.noneOpen')
      }
      onPress={() => openScreen('/conversations')}
    />
  );
}
