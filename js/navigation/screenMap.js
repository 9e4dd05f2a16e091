import {TABS_ROUTE_NAME} from '../components/hooks/useOpenScreen';
import {getStateFromLinkPath} from './links';
import {listMenuItems} from './menus';
import {listRoutes} from './routes';

const getName = (item) => item.name;
const mapPaths = (routes) => Object.fromEntries(routes.map(({name, path, alias}) => [name, {path, alias}]));

/** Arranges the routes of `account` into tabs, stack screens and the linking configuration for both. */
export function buildScreenMap(account, {serverUrl, clientType}) {
  const routes = listRoutes(account, clientType);
  const menuItems = listMenuItems(account, routes);
  const tabs = menuItems.filter((item) => !item.isSideMenuOnly);
  const tabRoutes = tabs.map((tab) => tab.route);
  const stackRoutes = routes.filter((route) => !tabRoutes.includes(route));
  const initialRouteName = account ? TABS_ROUTE_NAME : stackRoutes[0].name;
  const screens = {...mapPaths(stackRoutes), ...(account && {[TABS_ROUTE_NAME]: {screens: mapPaths(tabRoutes)}})};
  return {
    menuItems,
    tabs,
    stackRoutes,
    initialRouteName,
    menuNames: {tabNames: tabs.map(getName), sideMenuNames: menuItems.map(getName)},
    // With initialRouteName, a screen that is opened by its URL has a screen to go back to.
    linking: {
      prefixes: ['plana://', serverUrl],
      config: {path: 'app', initialRouteName, screens},
      getStateFromPath: getStateFromLinkPath,
    },
  };
}
