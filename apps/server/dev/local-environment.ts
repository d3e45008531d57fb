/** The variables that the dev entry point, the tests and the benchmark share. */
export const LOCAL_ENVIRONMENT = {
  MAIL_FROM: 'Patient Services <no-reply@hospital.example>',
  SIGNING_SECRET: 'local-signing-secret-not-for-production',
  BACK_OFFICE_API_KEY: 'local-back-office-key-not-for-production',
  TIME_ZONE: 'Europe/Istanbul',
  PHONE_NUMBER_REGION: 'TR',
};
