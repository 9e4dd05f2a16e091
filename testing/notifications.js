import {createFakeNotificationStore} from '../dev/standIns/fakeNotificationStore';
import {createFakeNotifier} from '../dev/standIns/fakeNotifier';
import {createPushService} from '../js/platform/pushService';
import {renderApp} from './renderApp';

export function buildNotification(fields) {
  return {
    id: 'notification-1',
    type: 'program_update',
    title: 'Requirements changed',
    body: 'See the new targets.',
    screenPath: 'sync',
    createdAt: new Date('2027-01-14T09:30:00').toISOString(),
    readAt: null,
    ...fields,
  };
}

/**
 * Renders the app with the real PushService on a stand-in notifier and stand-in routes.
 * `device` configures the notifier, `stored` is the server's notification data, and the rest goes to renderApp.
 */
export async function renderWithNotifications({device, stored, routes, services, ...options} = {}) {
  const notifier = createFakeNotifier(device);
  const store = createFakeNotificationStore(stored);
  const app = await renderApp({
    ...options,
    routes: {...store.routes, ...routes},
    services: {createPushService: (apiClient) => createPushService(notifier, apiClient), ...services},
  });
  return {...app, notifier, store};
}
