import {AdminAnnouncementsScreen} from './AdminAnnouncementsScreen';
import {AnnouncementEditorScreen} from './AnnouncementEditorScreen';
import {AnnouncementsScreen} from './AnnouncementsScreen';

const ADMIN_ACCESS = {access: 'administer_app', isWebsiteOnly: true};

export const announcementRoutes = [
  {
    name: 'Announcements',
    path: 'announcements',
    title: 'Plana news',
    component: AnnouncementsScreen,
    access: 'signedIn',
  },
  {
    name: 'AdminAnnouncements',
    path: 'admin/announcements',
    title: 'Posts',
    component: AdminAnnouncementsScreen,
    ...ADMIN_ACCESS,
  },
  {
    name: 'AnnouncementEditor',
    path: 'admin/announcements/editor',
    title: 'Post editor',
    component: AnnouncementEditorScreen,
    ...ADMIN_ACCESS,
  },
];
