export const attendingRoutes = [];
