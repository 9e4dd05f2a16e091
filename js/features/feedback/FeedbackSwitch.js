import {useDispatch, useSelector} from 'react-redux';
import {useApiMutation} from '../../api/hooks';
import {RowGroup} from '../../components/Card';
import {SwitchRow} from '../../components/SwitchRow';
import {useToast} from '../../components/Toast';
import {useAsyncAction} from '../../components/useAsyncAction';
import {selectProgram} from '../../sync/accountSelectors';
import {requestSync} from '../../sync/syncEngine';

export function FeedbackSwitch() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const isEnabled = useSelector((state) => selectProgram(state)?.feedbackEnabled);
  const [putSwitch] = useApiMutation('PUT', '/feedback/switch');
  const [switchFeedback, isSaving] = useAsyncAction(async (feedbackEnabled) => {
    await putSwitch({body: {feedbackEnabled}});
    await dispatch(requestSync());
    showToast({message: feedbackEnabled ? 'Feedback is on' : 'Feedback is off'});
  });
  return (
    <RowGroup>
      <SwitchRow
        title="Feedback requests"
        subtitle={isEnabled ? 'On. Fellows can ask their attendings.' : 'Off. Existing requests and answers stay.'}
        value={isEnabled}
        isDisabled={isSaving}
        onChange={switchFeedback}
      />
    </RowGroup>
  );
}
