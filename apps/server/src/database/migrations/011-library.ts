export const libraryMigration = ``;
