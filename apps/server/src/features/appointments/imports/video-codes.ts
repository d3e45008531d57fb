// Neither FHIR R4 nor HL7 v2 has a field for a video appointment. These are HL7's "virtual", SNOMED
// CT's "telemedicine consultation with patient", and common local codes.
export const VIDEO_CODES = ['VR', '448337001', 'VIDEO', 'VIRTUAL', 'TELEHEALTH', 'TELEMEDICINE'];
