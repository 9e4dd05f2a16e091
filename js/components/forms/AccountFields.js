// The inputs of the account forms, each with its rules. All take a React Hook Form `control`.
import {FormField} from './FormField';
import {EmailField, PasswordField} from './TextField';

const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 256;
const CODE_LENGTH = 8;

/** Returns the props of an input whose Enter key calls `focusNextField` and leaves the keyboard open. */
export function buildNextKeyProps(focusNextField) {
  return {enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField};
}

export function AccountEmailField(props) {
  const rules = {
    required: 'Enter an email address.',
    pattern: {value: /^\s*[^\s@]+@[^\s@]+\s*$/, message: 'Enter a valid email address.'},
  };
  return <FormField as={EmailField} name="email" maxLength={254} rules={rules} {...props} />;
}

export function NameField(props) {
  return (
    <FormField
      name="displayName"
      label="Full name"
      icon="account-outline"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={80}
      rules={{validate: (name) => /\p{L}/u.test(name) || 'Enter a name.'}}
      {...props}
    />
  );
}

export function CurrentPasswordField(props) {
  return (
    <FormField
      as={PasswordField}
      name="password"
      maxLength={MAX_PASSWORD_LENGTH}
      rules={{required: 'Enter your password.'}}
      {...props}
    />
  );
}

export function NewPasswordField(props) {
  const rules = {
    required: `Choose a password of at least ${MIN_PASSWORD_LENGTH} characters.`,
    minLength: {value: MIN_PASSWORD_LENGTH, message: `Use at least ${MIN_PASSWORD_LENGTH} characters.`},
    maxLength: {value: MAX_PASSWORD_LENGTH, message: `Use at most ${MAX_PASSWORD_LENGTH} characters.`},
  };
  return (
    <FormField
      as={PasswordField}
      name="password"
      autoComplete="new-password"
      enterKeyHint="go"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
      rules={rules}
      {...props}
    />
  );
}

export function CodeField(props) {
  const validate = (code) =>
    code.replace(/\s/g, '').length === CODE_LENGTH || `Enter the ${CODE_LENGTH}-character code from your email.`;
  return (
    <FormField
      name="code"
      label="Code"
      icon="key-outline"
      placeholder={`${CODE_LENGTH} characters`}
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={32}
      rules={{validate}}
      {...props}
    />
  );
}
