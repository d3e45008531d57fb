import { clinicalKindSchema, type ClinicalKind } from '@portal/contract/clinical-status';
import { useLocalSearchParams } from 'expo-router';

export function useRoutedKind(): ClinicalKind {
  return clinicalKindSchema.catch('medication').parse(useLocalSearchParams().kind);
}
