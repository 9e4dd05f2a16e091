export const oversightRoutes = [];
