import { notifications } from '@mantine/notifications';
import { useMessages } from '../i18n/language-context.tsx';
import { commonMessages } from '../i18n/messages/common.ts';
import { TONE_COLORS } from './theme.ts';

/** A failure stays until it is closed. */
export function useToast(): (tone: 'success' | 'danger', title: string) => void {
  const messages = useMessages(commonMessages);

  return (tone, title) => {
    notifications.show({
      title,
      message: null,
      color: TONE_COLORS[tone].foreground,
      withBorder: true,
      autoClose: tone === 'success',
      closeButtonProps: { 'aria-label': messages.close },
    });
  };
}
