import { findPatientIdsByNumber } from './patient-number-repository.ts';

// The references of `resolveReferences` that several features' imports have.

export const PATIENT_REFERENCE = {
  field: 'patientNumber',
  table: 'patients',
  column: 'patientNumber',
  idField: 'patientId',
  findIds: findPatientIdsByNumber,
} as const;

export const DOCTOR_REFERENCE = {
  field: 'doctorCode',
  table: 'doctors',
  column: 'code',
  idField: 'doctorId',
} as const;
