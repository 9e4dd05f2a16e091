export const adminProgramRoutes = [];
