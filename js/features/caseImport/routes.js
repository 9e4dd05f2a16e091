export const caseImportRoutes = [];
