// Each role's tabs and side menu. An item appears only if the user can open the route of that name.
// `sectionPaths` are further URL prefixes for which the side menu marks the item.
const MORE = {
  name: 'More',
  label: 'More',
  icon: 'dots-horizontal',
  sectionPaths: ['announcements', 'break-room', 'notifications', 'privacy', 'profile', 'signed-log'],
};

const FELLOW_MENU = [
  {name: 'Dashboard', label: 'Dashboard', icon: 'view-dashboard-outline'},
  {name: 'Cases', label: 'Cases', icon: 'notebook-outline', sectionPaths: ['import']},
  {name: 'Activity', label: 'Activity', icon: 'gesture-tap'},
  {name: 'Stats', label: 'Stats', icon: 'chart-box-outline'},
  {name: 'CaseFeedback', label: 'Case feedback', icon: 'message-text-outline', isSideMenuOnly: true},
  MORE,
];

const ATTENDING_MENU = [
  {name: 'Inbox', label: 'Inbox', icon: 'inbox-outline'},
  {name: 'SupervisedCases', label: 'Cases', icon: 'notebook-outline'},
  MORE,
];

const STAFF_MENU = [
  {name: 'Today', label: 'Today', icon: 'calendar-today-outline', sectionPaths: ['sign-off']},
  {name: 'Fellows', label: 'Fellows', icon: 'account-group-outline'},
  {name: 'Insights', label: 'Insights', icon: 'chart-box-outline'},
  {name: 'Attendings', label: 'Attendings', icon: 'doctor'},
  {name: 'FeedbackReview', label: 'Feedback', icon: 'message-text-outline', isSideMenuOnly: true},
  {name: 'Reports', label: 'Reports', icon: 'file-chart-outline', isSideMenuOnly: true},
  {name: 'Program', label: 'Program', icon: 'cog-outline', isSideMenuOnly: true},
  MORE,
];

const ADMIN_MENU = [
  {name: 'AdminPrograms', label: 'Programs', icon: 'hospital-building'},
  {name: 'AdminAnnouncements', label: 'Posts', icon: 'bullhorn-outline'},
  {name: 'AdminPrivacyRequests', label: 'Privacy', icon: 'shield-account-outline'},
  MORE,
];

const NON_MEMBER_MENU = [{name: 'Join', label: 'Program', icon: 'hospital-building'}, MORE];

const ROLE_MENUS = {fellow: FELLOW_MENU, attending: ATTENDING_MENU, director: STAFF_MENU, coordinator: STAFF_MENU};

function getMenu({membership, permissions}) {
  if (permissions.includes('administer_app')) {
    return ADMIN_MENU;
  }
  return membership?.status === 'active' ? ROLE_MENUS[membership.role] : NON_MEMBER_MENU;
}

/** Returns the menu items of `account`, each with its `route` from `routes`. */
export function listMenuItems(account, routes) {
  return (account ? getMenu(account) : [])
    .map((item) => ({...item, route: routes.find((route) => route.name === item.name)}))
    .filter((item) => item.route);
}
