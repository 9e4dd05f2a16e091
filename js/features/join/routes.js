export const joinRoutes = [];
