import {RequirementScreen} from './RequirementScreen';
import {StatsScreen} from './StatsScreen';

export const statsRoutes = [
  {name: 'Stats', path: 'stats', title: 'Stats', component: StatsScreen, access: 'sync_own_log'},
  {
    name: 'Requirement',
    path: 'stats/:requirementKey',
    title: 'Requirement',
    component: RequirementScreen,
    access: 'sync_own_log',
  },
];
