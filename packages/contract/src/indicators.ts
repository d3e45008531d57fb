export const indicatorRoutes = {};
