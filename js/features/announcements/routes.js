const ADMIN_ACCESS = {access: 'administer_app', isWebsiteOnly: true};

export const announcementRoutes = [
  {
    name: 'Announcements',
    path: 'announcements',
    title: 'Plana news',
    getComponent: () => require('./AnnouncementsScreen').AnnouncementsScreen,
    access: 'signedIn',
  },
  {
    name: 'AdminAnnouncements',
    path: 'admin/announcements',
    title: 'Posts',
    getComponent: () => require('./AdminAnnouncementsScreen').AdminAnnouncementsScreen,
    ...ADMIN_ACCESS,
  },
  {
    name: 'AnnouncementEditor',
    path: 'admin/announcements/editor',
    title: 'Post editor',
    getComponent: () => require('./AnnouncementEditorScreen').AnnouncementEditorScreen,
    ...ADMIN_ACCESS,
  },
];
