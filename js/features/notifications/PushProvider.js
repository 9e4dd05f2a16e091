import {useCallback, useEffect, useMemo, useState} from 'react';
import {AppState} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {logError} from '../../api/ApiError';
import {invalidateQueries} from '../../api/queryCache';
import {useBackgroundValue} from '../../components/hooks/useBackgroundValue';
import {useToast} from '../../components/status/Toast';
import {selectSessionStatus} from '../../state/sessionSlice';
import {selectServerStatus} from '../../sync/syncSlice';
import {refreshOutdatedPreferences, selectHasEnabledType} from './preferences';
import {PushContext} from './PushContext';
import {useReminderSchedule} from './useReminderSchedule';

const createPushService =
  () =>
  (_dispatch, _getState, {services, apiClient}) =>
    services.createPushService(apiClient);

/** Each status also retries a failed refresh. */
function usePreferenceRefresh() {
  const dispatch = useDispatch();
  const serverStatus = useSelector(selectServerStatus);
  useEffect(() => {
    if (serverStatus) {
      dispatch(refreshOutdatedPreferences(serverStatus.preferencesVersion)).catch(logError);
    }
  }, [dispatch, serverStatus]);
}

/** Registers once the user has enabled a type, so nobody else sees the system's permission prompt. */
function useRegistration(pushService, hasEnabledType) {
  const [permission, setPermission] = useState(null);
  const registerDevice = useCallback(() => pushService.register().then(setPermission), [pushService]);

  useEffect(() => {
    if (hasEnabledType) {
      registerDevice();
    }
  }, [hasEnabledType, registerDevice]);

  // The user changes the permission outside the app.
  useEffect(() => {
    const readPermission = () => pushService.getPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [pushService]);

  return {permission, registerDevice};
}

/** Presents each message as a system notification, or as a toast without permission, and loads what it announces. */
function useIncomingMessages(pushService, hasEnabledType, onPress) {
  const dispatch = useDispatch();
  const showToast = useToast();
  useEffect(() => {
    async function handleMessage(message) {
      dispatch(invalidateQueries());
      if ((await pushService.getPermission()) === 'granted') {
        await pushService.displayMessage(message);
      } else {
        showToast({message: message.title, action: {label: 'Open', onPress: () => onPress(message)}});
      }
    }

    return hasEnabledType ? pushService.onMessage(handleMessage) : undefined;
  }, [dispatch, showToast, pushService, hasEnabledType, onPress]);

  const serverStatus = useSelector(selectServerStatus);
  useEffect(() => {
    if (hasEnabledType && serverStatus?.isDeliveryDue && AppState.currentState === 'active') {
      pushService.checkMessages().catch(logError);
    }
  }, [pushService, hasEnabledType, serverStatus]);
}

/** Connects the PushService to the session. A pressed message waits here until PressedMessageHandler can open it. */
export function PushProvider({children}) {
  const dispatch = useDispatch();
  const [pushService] = useState(() => dispatch(createPushService()));
  const [pressedMessage, setPressedMessage] = useState(null);
  // Registration waits until the first screen has rendered.
  const hasEnabledType = useBackgroundValue(useSelector(selectHasEnabledType));
  const isSignedOut = useSelector(selectSessionStatus) === 'signedOut';
  const {permission, registerDevice} = useRegistration(pushService, hasEnabledType);

  usePreferenceRefresh();
  useIncomingMessages(pushService, hasEnabledType, setPressedMessage);
  useReminderSchedule(pushService, permission);
  useEffect(() => pushService.onPress(setPressedMessage), [pushService]);
  useEffect(() => {
    if (isSignedOut) {
      setPressedMessage(null);
      pushService.clearMessages();
    }
  }, [isSignedOut, pushService]);

  const push = useMemo(
    () => ({pushService, permission, registerDevice, pressedMessage, setPressedMessage}),
    [pushService, permission, registerDevice, pressedMessage],
  );
  return <PushContext value={push}>{children}</PushContext>;
}
