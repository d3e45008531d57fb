export const labResultsMigration = ``;
