import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useApiMutation} from '../../components/hooks/useApiMutation';

/**
 * The state of a signed-out flow that mails a code with a POST to `codePath`. It starts on the email step.
 * `hasSentCode` is false if the user went on with a code that they already had.
 */
export function useEmailCodeFlow(codePath, initialEmail = '') {
  const navigation = useNavigation();
  const requestCode = useApiMutation('POST', codePath, {isAnonymous: true});
  const [state, setState] = useState({email: initialEmail, isEmailStep: true, hasSentCode: false});
  const openEmailStep = () => setState({...state, isEmailStep: true});

  // Back returns to the email step, and only "Back to sign in" leaves from the second step.
  usePreventRemove(!state.isEmailStep, ({data: {action}}) =>
    action.type === 'POP_TO_TOP' ? navigation.dispatch(action) : openEmailStep(),
  );

  return {
    ...state,
    openEmailStep,
    async sendCode(email) {
      await requestCode({body: {email}});
      setState({email, isEmailStep: false, hasSentCode: true});
    },
    skipSending: (email) => setState({email, isEmailStep: false, hasSentCode: false}),
    resendCode: () => requestCode({body: {email: state.email}}),
  };
}
