import {useSelector} from 'react-redux';
import {SwitchRow} from '../../components/controls/SwitchRow';
import {describeNotificationType, NOTIFICATION_TYPES} from '../../domain/account/notificationTypes';
import {selectProgram} from '../../sync/accountSelectors';

/** The switch of one notification `type`. Other props go to SwitchRow. */
export function NotificationTypeRow({type, ...props}) {
  const program = useSelector(selectProgram);
  const {label, icon} = NOTIFICATION_TYPES[type];
  return <SwitchRow icon={icon} title={label} subtitle={describeNotificationType(type, program)} {...props} />;
}
