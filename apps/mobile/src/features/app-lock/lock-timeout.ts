import { MINUTE_MS, SECOND_MS } from '@portal/contract/durations';
import type { AppStatus } from '../../ports/app-lifecycle';
import type { PortalDependencies } from '../../ports/portal-dependencies';
import type { LockExemptions } from '../../session/lock-exemptions';

const LOCK_TIMEOUT_MS = 60 * SECOND_MS;

// An abandoned picker or payment page must not keep the app unlocked indefinitely.
const EXEMPT_LOCK_TIMEOUT_MS = 15 * MINUTE_MS;

/**
 * Calls `onTimeout` when the app returns from too long a period in the background. During an
 * exemption, the call is deferred until the exemption ends. Returns the function that unsubscribes.
 */
export function subscribeToLockTimeout(
  { appLifecycle, clock }: Pick<PortalDependencies, 'appLifecycle' | 'clock'>,
  exemptions: LockExemptions,
  onTimeout: () => void,
): () => void {
  let backgroundPeriod: { startMs: number; deadlineMs: number } | undefined;
  let hasTimedOut = false;

  function reportTimeout(): void {
    if (!hasTimedOut || exemptions.isExempt) return;

    hasTimedOut = false;
    onTimeout();
  }

  function handleStatusChange(status: AppStatus): void {
    const nowMs = clock.now().getTime();

    if (status === 'background') {
      const timeoutMs = exemptions.isExempt ? EXEMPT_LOCK_TIMEOUT_MS : LOCK_TIMEOUT_MS;
      backgroundPeriod ??= { startMs: nowMs, deadlineMs: nowMs + timeoutMs };
    }

    if (status === 'active' && backgroundPeriod) {
      // A time before startMs means that the phone's clock was set back.
      hasTimedOut ||= nowMs >= backgroundPeriod.deadlineMs || nowMs < backgroundPeriod.startMs;
      backgroundPeriod = undefined;
      reportTimeout();
    }
  }

  function handleExemptionEnd(): void {
    if (!backgroundPeriod) return reportTimeout();

    const deadlineMs = clock.now().getTime() + LOCK_TIMEOUT_MS;
    backgroundPeriod.deadlineMs = Math.min(backgroundPeriod.deadlineMs, deadlineMs);
  }

  const unsubscribeFromStatus = appLifecycle.subscribeToStatus(handleStatusChange);
  const unsubscribeFromExemptions = exemptions.subscribeToEnd(handleExemptionEnd);

  return () => {
    unsubscribeFromStatus();
    unsubscribeFromExemptions();
  };
}
