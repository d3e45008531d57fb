export const pharmacyRoutes = {};
