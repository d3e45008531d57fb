export const homeCareRoutes = {};
