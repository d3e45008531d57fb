export const recordExportRoutes = {};
