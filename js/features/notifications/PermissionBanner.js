import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Thumbnail} from '../../components/content/Thumbnail';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {RowGroup} from '../../components/layout/Card';
import {ListRow} from '../../components/lists/ListRow';
import {Sheet} from '../../components/sheets/Sheet';
import {Banner} from '../../components/status/Banner';
import {selectHasEnabledType, selectPreferences} from './preferences';
import {usePush} from './PushContext';

const BROWSER_STEPS = [
  'Select the icon to the left of this site’s address.',
  'Set Notifications to Allow. In Safari, it’s under Settings, then Websites.',
  'Reload this page.',
];

function BrowserStepsSheet({onDismiss}) {
  return (
    <Sheet title="Allow notifications" onDismiss={onDismiss}>
      <RowGroup>
        {BROWSER_STEPS.map((step, index) => (
          <ListRow key={step} leading={<Thumbnail text={String(index + 1)} />} title={step} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

function DeniedBanner() {
  const {pushService} = usePush();
  // Every other type is also sent by email.
  const hasReminders = useSelector((state) => selectPreferences(state)?.enabledTypes.includes('reminder'));
  const [areStepsOpen, setAreStepsOpen] = useState(false);
  const [openSettings] = useAsyncAction(
    pushService.openSettings ?? (() => setAreStepsOpen(true)),
    'Couldn’t open Settings. Open it from your home screen.',
  );
  return (
    <>
      <Banner
        tone="warning"
        icon="bell-off-outline"
        message={`Notifications are blocked on this device. ${hasReminders ? 'Reminders can’t reach you.' : 'Emails still arrive.'}`}
        action={{label: 'Settings', onPress: openSettings}}
      />
      {areStepsOpen && <BrowserStepsSheet onDismiss={() => setAreStepsOpen(false)} />}
    </>
  );
}

/** Explains why this device cannot display the user's enabled notifications, and otherwise renders nothing. */
export function PermissionBanner() {
  const {permission, registerDevice} = usePush();
  const hasEnabledType = useSelector(selectHasEnabledType);
  if (hasEnabledType && permission === 'denied') {
    return <DeniedBanner />;
  }
  if (hasEnabledType && permission === 'undetermined') {
    return (
      <Banner
        icon="bell-outline"
        message="Get notifications on this device too."
        action={{label: 'Allow', onPress: registerDevice}}
      />
    );
  }
  return null;
}
