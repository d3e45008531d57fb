export const doseNamesMigration = `
  -- The hospital can later give the medicine another name, and with it another strength.
  alter table doses add medication_name text;
  update doses set medication_name = name from clinical_items where clinical_items.id = medication_id;
  alter table doses alter medication_name set not null;
`;
