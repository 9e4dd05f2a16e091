import {useCallback, useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {getErrorMessage} from '../../api/ApiError';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {RowGroup} from '../../components/layout/Card';
import {Screen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {ListRow} from '../../components/lists/ListRow';
import {Banner} from '../../components/status/Banner';
import {ErrorState} from '../../components/status/EmptyState';
import {Skeleton, SkeletonRows} from '../../components/status/Skeleton';
import {listReceivableTypes, NOTIFICATION_TYPES} from '../../domain/account/notificationTypes';
import {selectIsOnline} from '../../state/deviceSlice';
import {useServices} from '../../state/services';
import {selectAccount} from '../../sync/accountSelectors';
import {NotificationTypeRow} from './NotificationTypeRow';
import {PermissionBanner} from './PermissionBanner';
import {refreshPreferences, selectPreferences, setTypeEnabled} from './preferences';
import {usePush} from './PushContext';

const DELIVERY_NOTES = {
  app: {
    icon: 'cellphone',
    title: 'Your phone decides when to check',
    subtitle:
      'While Plana is closed, feedback and updates can take a few hours to show. Reminders don’t wait for that.',
  },
  web: {
    icon: 'tab',
    title: 'Only while Plana is open',
    subtitle: 'A browser shows no notification or reminder after you close this tab. The phone app does.',
  },
};

/** Shows the requested value while the server saves it, and returns to `isEnabled` if that fails. */
function PreferenceRow({type, isEnabled, isDisabled}) {
  const dispatch = useDispatch();
  const {pushService} = usePush();
  const [requestedValue, setRequestedValue] = useState(isEnabled);
  const [savePreference, isSaving] = useAsyncAction((value) => {
    setRequestedValue(value);
    return dispatch(setTypeEnabled(pushService, type, value));
  });
  return (
    <NotificationTypeRow
      type={type}
      value={isSaving ? requestedValue : isEnabled}
      isDisabled={isDisabled}
      aria-busy={isSaving}
      onChange={savePreference}
    />
  );
}

function PreferenceList({enabledTypes, isOnline}) {
  const {permission} = usePush();
  const {clientType} = useServices();
  const receivableTypes = listReceivableTypes(useSelector(selectAccount));
  // A type that was enabled in an earlier role stays listed until the user disables it.
  const types = Object.keys(NOTIFICATION_TYPES).filter((type) => [...receivableTypes, ...enabledTypes].includes(type));
  return (
    <>
      {!isOnline && (
        <Banner tone="warning" icon="cloud-off-outline" message="You’re offline. Connect to change these." />
      )}
      <PermissionBanner />
      <RowGroup>
        {types.map((type) => (
          <PreferenceRow key={type} type={type} isEnabled={enabledTypes.includes(type)} isDisabled={!isOnline} />
        ))}
      </RowGroup>
      <Section title="Good to know">
        <RowGroup>
          {permission !== 'unsupported' && <ListRow {...DELIVERY_NOTES[clientType]} />}
          <ListRow
            icon="email-outline"
            title="They come by email too"
            subtitle="When they’re on, feedback and program updates also go to your email."
          />
          <ListRow
            icon="shield-check-outline"
            title="No patient details"
            subtitle="Patient codes and diagnoses never appear in a notification or an email."
          />
        </RowGroup>
      </Section>
    </>
  );
}

export function NotificationSettingsScreen() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const preferences = useSelector(selectPreferences);
  const [loadError, setLoadError] = useState(null);

  const loadPreferences = useCallback(async () => {
    setLoadError(null);
    try {
      await dispatch(refreshPreferences());
    } catch (error) {
      setLoadError({code: error.code, message: getErrorMessage(error)});
    }
  }, [dispatch]);

  useEffect(() => {
    loadPreferences();
  }, [loadPreferences]);

  return (
    <Screen title="Notification settings" onRefresh={loadPreferences}>
      {preferences && <PreferenceList enabledTypes={preferences.enabledTypes} isOnline={isOnline} />}
      {!preferences && loadError && <ErrorState error={loadError} onRetry={loadPreferences} />}
      {!preferences && !loadError && (
        <Skeleton>
          <SkeletonRows rowCount={4} />
        </Skeleton>
      )}
    </Screen>
  );
}
