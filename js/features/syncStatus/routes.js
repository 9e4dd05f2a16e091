import {SyncStatusScreen} from './SyncStatusScreen';

export const syncStatusRoutes = [
  {name: 'SyncStatus', path: 'sync', title: 'Sync', component: SyncStatusScreen, access: 'sync_own_log'},
];
