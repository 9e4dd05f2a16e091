import {AdminProgramsScreen} from './AdminProgramsScreen';

export const adminProgramRoutes = [
  {
    name: 'AdminPrograms',
    path: 'admin/programs',
    title: 'Programs',
    component: AdminProgramsScreen,
    access: 'administer_app',
    isWebsiteOnly: true,
  },
];
