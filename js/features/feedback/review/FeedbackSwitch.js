import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {SwitchRow} from '../../../components/controls/SwitchRow';
import {useApiMutation} from '../../../components/hooks/useApiMutation';
import {useAsyncAction} from '../../../components/hooks/useAsyncAction';
import {RowGroup} from '../../../components/layout/Card';
import {saveUserValue} from '../../../storage/userValues';
import {selectAccount, selectProgram} from '../../../sync/accountSelectors';
import {ACCOUNT_KEY} from '../../../sync/valueKeys';

/** Updates the cached account, so that the switch is correct even if the following sync fails. */
const cacheFeedbackSetting = (feedbackEnabled) => (dispatch, getState) => {
  const account = selectAccount(getState());
  return dispatch(saveUserValue(ACCOUNT_KEY, {...account, program: {...account.program, feedbackEnabled}}));
};

export function FeedbackSwitch() {
  const dispatch = useDispatch();
  const savedValue = useSelector((state) => selectProgram(state)?.feedbackEnabled);
  const [requestedValue, setRequestedValue] = useState(null);
  const putSwitch = useApiMutation('PUT', '/feedback/switch');
  const [switchFeedback, isSaving] = useAsyncAction(async (feedbackEnabled) => {
    setRequestedValue(feedbackEnabled);
    await putSwitch({body: {feedbackEnabled}}, feedbackEnabled ? 'Feedback is on' : 'Feedback is off');
    await dispatch(cacheFeedbackSetting(feedbackEnabled));
  });
  const isEnabled = isSaving ? requestedValue : savedValue;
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
