export const videoCallsMigration = ``;
