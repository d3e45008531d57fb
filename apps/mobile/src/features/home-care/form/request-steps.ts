import type { HomeCareType } from '@portal/contract/home-care';
import { router } from 'expo-router';
import { useProfiles } from '../../../session/profile-context';

export type RequestStep =
  'patient' | 'item' | 'tests' | 'photo' | 'address' | 'schedule' | 'review';

function getSelectionStep(type: HomeCareType): RequestStep {
  if (type === 'customPackage') return 'tests';
  return type === 'formUpload' ? 'photo' : 'item';
}

/** The patient step is omitted when the account has no relative to choose. */
export function useRequestSteps(type: HomeCareType): readonly [RequestStep, ...RequestStep[]] {
  const { activeProfiles } = useProfiles();
  const steps = [getSelectionStep(type), 'address', 'schedule', 'review'] as const;

  return activeProfiles.length > 1 ? ['patient', ...steps] : steps;
}

export function openStep(type: HomeCareType, step: RequestStep): void {
  router.navigate(`/request-home-care/${type}/${step}`);
}
