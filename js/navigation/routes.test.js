import apiDocument from '../../server/openapi.json';
import {listRoutes} from './routes';

const ALL_PERMISSIONS = apiDocument.components.schemas.Permission.enum;

test('every route loads a component', () => {
  const routes = [...listRoutes({permissions: ALL_PERMISSIONS}, 'web'), ...listRoutes(undefined, 'web')];
  expect(routes.filter((route) => !route.getComponent()).map(({name}) => name)).toEqual([]);
});

test('a former fellow’s screens do not preload Log case', () => {
  const routes = listRoutes({permissions: ['sync_own_log']}, 'app');
  expect(routes.find(({name}) => name === 'Cases').nextScreenNames).toEqual([]);
});
