export const indicatorsMigration = ``;
