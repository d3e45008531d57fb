export const pharmaciesMigration = ``;
