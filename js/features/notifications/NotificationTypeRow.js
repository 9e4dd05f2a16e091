import {useSelector} from 'react-redux';
import {SwitchRow} from '../../components/controls/SwitchRow';
import {describeNotificationType, NOTIFICATION_TYPES} from '../../domain/account/notificationTypes';
import {selectProgram} from '../../sync/accountSelectors';
import {usePush} from './PushContext';

// The preference belongs to the account, so the switch still applies to the user's other devices.
const UNSUPPORTED_REMINDERS = 'This browser can’t show reminders. They reach you in the Plana phone app.';

/** The switch of one notification `type`. Other props go to SwitchRow. */
export function NotificationTypeRow({type, ...props}) {
  const program = useSelector(selectProgram);
  const {label, icon} = NOTIFICATION_TYPES[type];
  // Every other type is also sent by email.
  const isUnsupported = usePush().permission === 'unsupported' && type === 'reminder';
  const subtitle = isUnsupported ? UNSUPPORTED_REMINDERS : describeNotificationType(type, program);
  return <SwitchRow icon={icon} title={label} subtitle={subtitle} {...props} />;
}
