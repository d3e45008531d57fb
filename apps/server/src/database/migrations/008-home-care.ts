export const homeCareMigration = ``;
