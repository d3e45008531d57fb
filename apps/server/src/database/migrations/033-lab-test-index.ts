// Finds a test's previous result. A whole test_key can exceed the maximum size of an index row.
export const labTestIndexMigration = `
  create index on lab_values (patient_id, right(test_key, 16), effective_at, id);
`;
