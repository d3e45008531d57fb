export const familyMigration = ``;
