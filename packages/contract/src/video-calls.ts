export const videoCallRoutes = {};
