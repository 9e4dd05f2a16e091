import {NOTIFICATION_TYPES} from '../../js/domain/account/notificationTypes';

/** A stand-in for one user's notification routes. `reminders` are returned while that type is enabled. */
export function createFakeNotificationStore({
  enabledTypes = [],
  isOfferDue = false,
  reminders = [],
  notifications = [],
} = {}) {
  const store = {enabledTypes, isOfferDue, notifications, undelivered: []};

  function getPreferences() {
    const hasReminders = store.enabledTypes.includes('reminder');
    return {enabledTypes: store.enabledTypes, isOfferDue: store.isOfferDue, reminders: hasReminders ? reminders : []};
  }

  function setPreference(type, enabled) {
    store.enabledTypes = store.enabledTypes.filter((other) => other !== type).concat(enabled ? [type] : []);
    return getPreferences();
  }

  function markRead(isMatch) {
    const readAt = new Date().toISOString();
    store.notifications = store.notifications.map((item) => (isMatch(item) ? {...item, readAt} : item));
  }

  store.routes = {
    async 'GET /sync/status'(request, getStatus) {
      const status = await getStatus(request);
      return status instanceof Response ? status : {...status, isDeliveryDue: store.undelivered.length > 0};
    },
    'GET /notification-preferences': getPreferences,
    'POST /notification-offer/answer'({body}) {
      Object.assign(store, {isOfferDue: false, enabledTypes: [...store.enabledTypes, ...body.acceptedTypes]});
      return getPreferences();
    },
    'GET /notifications': () => ({items: store.notifications, nextCursor: null}),
    'GET /notifications/unread-count': () => ({unreadCount: store.notifications.filter((item) => !item.readAt).length}),
    'POST /notifications/read': () => markRead(() => true),
    'POST /devices': () => undefined,
    'POST /devices/current/deliveries': () => ({items: store.undelivered.splice(0)}),
  };
  for (const type of Object.keys(NOTIFICATION_TYPES)) {
    store.routes[`PUT /notification-preferences/${type}`] = ({body}) => setPreference(type, body.enabled);
  }
  for (const {id} of notifications) {
    store.routes[`POST /notifications/${id}/read`] = () => markRead((item) => item.id === id);
  }
  return store;
}
