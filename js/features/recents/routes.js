import {BulkDuplicateScreen} from './BulkDuplicateScreen';
import {RecentsScreen} from './RecentsScreen';

export const recentsRoutes = [
  {name: 'Recents', path: 'recents', title: 'Recents', component: RecentsScreen, access: 'log_cases'},
  {
    name: 'BulkDuplicate',
    path: 'cases/:caseId/duplicate',
    title: 'Bulk duplicate',
    component: BulkDuplicateScreen,
    access: 'log_cases',
  },
];
