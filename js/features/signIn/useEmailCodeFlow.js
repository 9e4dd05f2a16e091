import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {pickFields} from '../../domain/collections';
import {useReloadDraft} from './useReloadDraft';

// A password is never stored.
const DRAFT_FIELDS = ['code', 'displayName'];

/**
 * The state of a signed-out flow that mails a code with a POST to `codePath`. It starts on the email step, and a
 * reload of the code step restores that step with the input of its `form`.
 * `hasSentCode` is false if the user continued with a code that they already had.
 * A flow inside another screen passes `onExit`, which runs instead of leaving that screen.
 */
export function useEmailCodeFlow(codePath, {form, initialEmail = '', onExit}) {
  const navigation = useNavigation();
  const requestCode = useApiMutation('POST', codePath, {isAnonymous: true});
  const [state, setState] = useState({email: initialEmail, isEmailStep: true, hasSentCode: false});
  const openEmailStep = () => setState({...state, isEmailStep: true});

  const values = useWatch({control: form.control});
  const draft = {state, fields: pickFields(values, DRAFT_FIELDS)};
  useReloadDraft(codePath, state.isEmailStep ? null : draft, (restored) => {
    Object.entries(restored.fields).forEach(([name, value]) => form.setValue(name, value));
    setState(restored.state);
  });

  // Back returns to the email step, and only "Back to sign in" leaves from the second step.
  usePreventRemove(!state.isEmailStep || Boolean(onExit), ({data: {action}}) => {
    if (!state.isEmailStep && action.type !== 'POP_TO_TOP') {
      openEmailStep();
    } else if (onExit) {
      onExit();
    } else {
      navigation.dispatch(action);
    }
  });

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
