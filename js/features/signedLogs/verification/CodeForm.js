import {Button} from '../../../components/controls/Button';
import {FormField} from '../../../components/forms/FormField';
import {useSubmitForm} from '../../../components/forms/useSubmitForm';
import {MessageCard} from '../../../components/status/MessageCard';

const CODE_LENGTH = 25;

const PROMPT = {
  icon: 'check-decagram-outline',
  title: 'Verify a signed log',
  message: 'Enter the code that follows “#” in the link on the first page of the PDF.',
};
const REFUSAL = {
  icon: 'link-variant-off',
  tone: 'warning',
  title: 'This log can’t be verified',
  message:
    'Check the code that follows “#” in the link. If it is right, the fellow has turned the link off or the log is no longer on record.',
};

/** Returns the code in `text`, which can be a whole link, or null if it has no complete code. */
export function findVerificationCode(text) {
  const code = text
    .split('#')
    .at(-1)
    .replace(/[^a-z0-9]/gi, '');
  return code.length === CODE_LENGTH ? code : null;
}

/** For a reader who has the PDF on paper, or whose link was refused. */
export function CodeForm({refusedText, onSubmit}) {
  const {control, submitForm} = useSubmitForm({
    defaultValues: {code: refusedText},
    onSubmit: ({code}) => onSubmit(code),
  });
  return (
    <MessageCard {...(refusedText ? REFUSAL : PROMPT)}>
      <FormField
        control={control}
        name="code"
        label="Verification code"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        rules={{
          validate: (text) => findVerificationCode(text) !== null || `A code has ${CODE_LENGTH} letters and digits.`,
        }}
        onSubmitEditing={submitForm}
      />
      <Button label="Verify" onPress={submitForm} />
    </MessageCard>
  );
}
