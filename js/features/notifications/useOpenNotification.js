import {getStateFromPath, LinkingContext, useLinkTo} from '@react-navigation/native';
import {useCallback, useContext} from 'react';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {useToast} from '../../components/status/Toast';

/** Returns `openNotification({screenPath, notificationId?})`, which opens the screen and marks the entry as read. */
export function useOpenNotification() {
  const linkTo = useLinkTo();
  const {config} = useContext(LinkingContext).options;
  const showToast = useToast();
  const markRead = useApiMutation('POST', '/notifications/{id}/read');

  return useCallback(
    ({screenPath, notificationId}) => {
      if (notificationId) {
        // Offline, the screen still opens and the entry stays unread.
        markRead({path: {id: notificationId}}).catch(() => {});
      }
      const href = `/${config.path}/${screenPath}`;
      // The user's role may have changed since the notification was sent.
      if (getStateFromPath(href, config)) {
        linkTo(href);
      } else {
        showToast({message: 'You no longer have access to that screen.'});
      }
    },
    [config, linkTo, markRead, showToast],
  );
}
