import {useDispatch, useSelector} from 'react-redux';
import {useAsyncAction} from '../../../components/hooks/useAsyncAction';
import {Banner} from '../../../components/status/Banner';
import {useToast} from '../../../components/status/Toast';
import {selectPreferences, setTypeEnabled} from '../../notifications/preferences';
import {usePush} from '../../notifications/PushContext';

/** Offers request emails for as long as they are off. */
export function RequestEmailPrompt() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const {pushService} = usePush();
  const preferences = useSelector(selectPreferences);
  const [enableEmails, isSaving] = useAsyncAction(async () => {
    await dispatch(setTypeEnabled(pushService, 'feedback_request', true));
    showToast({message: 'Request emails are on'});
  });
  if (!preferences || preferences.enabledTypes.includes('feedback_request')) {
    return null;
  }
  return (
    <Banner
      icon="email-off-outline"
      message="Request emails are off, so requests only appear here."
      action={{label: isSaving ? 'Turning on…' : 'Email me requests', onPress: enableEmails}}
    />
  );
}
