export const adminProgramRoutes = [
  {
    name: 'AdminPrograms',
    path: 'admin/programs',
    title: 'Programs',
    getComponent: () => require('./AdminProgramsScreen').AdminProgramsScreen,
    access: 'administer_app',
    isWebsiteOnly: true,
  },
];
