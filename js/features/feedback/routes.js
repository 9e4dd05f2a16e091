export const feedbackRoutes = [];
