import {
  hasWaitlistTarget,
  type WaitlistEntry,
  type WaitlistTarget,
} from '@portal/contract/waitlist';
import { useSegments } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { leaveFlow, openScreen } from '../../../navigation/open-screen';
import { useDependencies } from '../../../ports/portal-dependencies';
import { useIsMountedRef } from '../../../react/use-is-mounted-ref';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { OutcomeNotice } from '../../../ui/outcome-notice';
import { RECORD_APPEARANCE } from '../../../ui/record-appearance';
import { SPACING } from '../../../ui/theme';
import { useJoinWaitlist, useWaitlistEntries } from './waitlist-queries';

interface WaitlistButtonProps {
  target: WaitlistTarget;
  /** The title of the `ListRow` that the button follows inside a card. */
  rowTitle?: string;
  variant?: 'primary' | 'secondary';
  isCompact?: boolean;
}

/** Joins the waitlist for `target` unless the patient is on it, and opens the entry. */
export function WaitlistButton({
  target,
  rowTitle,
  variant = 'secondary',
  isCompact = rowTitle !== undefined,
}: WaitlistButtonProps): ReactNode {
  const { t } = useTranslation();
  const { cryptography } = useDependencies();
  const [rootSegment] = useSegments();
  const isMountedRef = useIsMountedRef();
  const entry = useWaitlistEntries().find((item) => hasWaitlistTarget(item, target));
  const joining = useJoinWaitlist(openEntry);

  function openEntry({ id }: WaitlistEntry): void {
    if (!isMountedRef.current) return;

    if (rootSegment === '(tabs)') openScreen(`/waitlist/${id}`);
    else leaveFlow(`/(appointments)/waitlist/${id}`);
  }

  const label = entry
    ? t('waitlist.joined', { position: entry.position })
    : t(`waitlist.${target.appointmentId ? 'earlierTime' : 'anyTime'}.join`);

  return (
    <Column gap="sm" style={rowTitle ? styles.inCard : undefined}>
      <OutcomeNotice action={joining} checkingTitle={t('waitlist.checking')} />
      <Button
        isCompact={isCompact}
        variant={variant}
        icon={entry ? RECORD_APPEARANCE.waitlistEntry.icon : Bell}
        label={label}
        accessibilityLabel={rowTitle && `${label}: ${rowTitle}`}
        isLoading={joining.isPending}
        onPress={() =>
          entry ? openEntry(entry) : joining.start({ ...target, id: cryptography.createUuid() })
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  inCard: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
