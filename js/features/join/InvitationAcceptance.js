// The three ways to accept an `invitation`, which is an InvitationPreview with the link's `email` and `code`.
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {BrandScreen} from '../../components/layout/BrandScreen';
import {RowGroup} from '../../components/layout/Card';
import {ListRow} from '../../components/lists/ListRow';
import {Banner} from '../../components/status/Banner';
import {EmptyState} from '../../components/status/EmptyState';
import {EmailEnrollmentResult, EmailRequestsOffer, useEmailEnrollment} from '../emailAttending/EmailEnrollment';
import {NewAccountFields} from '../signIn/NewAccountFields';
import {PasswordResetFlow} from '../signIn/ResetPasswordScreen';
import {registerAccount} from '../signIn/signInActions';
import {SignInForm} from '../signIn/SignInForm';
import {StepHeading} from '../signIn/StepHeading';
import {StepScreen} from '../signIn/StepScreen';
import {SignOutSheet} from '../signOut/SignOutSheet';
import {HomeRedirect} from './HomeRedirect';
import {ROLE_PHRASES} from './rolePhrases';
import {useInvitationRedemption} from './useInvitationRedemption';

export function InvitedRegistration({invitation: {email, code, programName, role, facultyName}}) {
  const dispatch = useDispatch();
  const form = useSubmitForm({
    defaultValues: {displayName: facultyName ?? '', password: ''},
    onSubmit: (values) => dispatch(registerAccount({email, code, ...values})),
  });
  const [emailSettings, setEmailSettings] = useState(null);
  const enrollment = useEmailEnrollment({email, code, onEnrolled: setEmailSettings});
  if (emailSettings) {
    return <EmailEnrollmentResult settings={emailSettings} />;
  }
  const isAttending = role === 'attending';
  const instruction = isAttending
    ? `Fellows’ feedback requests can go straight to ${email}.`
    : `Create your account to accept. You’ll sign in with ${email}.`;
  return (
    <StepScreen
      title="Invitation"
      icon="email-open-outline"
      heading={`Join ${programName}`}
      message={`You’re invited as ${ROLE_PHRASES[role]}. ${instruction}`}
      form={form}
      submitLabel="Create account and join"
      submitVariant={isAttending ? 'outlined' : 'filled'}>
      {isAttending && <EmailRequestsOffer {...enrollment} />}
      <NewAccountFields form={form} />
    </StepScreen>
  );
}

export function InvitedSignIn({invitation: {email, programName, role}}) {
  const [resetEmail, setResetEmail] = useState(null);
  // The reset stays at the invitation's URL, which the new session then opens.
  if (resetEmail !== null) {
    return <PasswordResetFlow initialEmail={resetEmail} onExit={() => setResetEmail(null)} />;
  }
  return (
    <BrandScreen>
      <StepHeading
        heading={`Join ${programName}`}
        message={`You’re invited as ${ROLE_PHRASES[role]}. Sign in to accept.`}
      />
      <SignInForm email={email} onForgotPassword={setResetEmail} />
    </BrandScreen>
  );
}

function OtherAccountNotice({invitedEmail, userEmail}) {
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <EmptyState
      isCompact
      icon="account-switch-outline"
      tone="warning"
      title="This invitation is for another email"
      message="Sign out and open the link again, or ask the program to invite your address.">
      <RowGroup>
        <ListRow title="Sent to" subtitle={invitedEmail} />
        <ListRow title="You’re signed in as" subtitle={userEmail} />
      </RowGroup>
      <Button label="Sign out" variant="outlined" onPress={() => setIsSignOutOpen(true)} />
      {isSignOutOpen && <SignOutSheet onDismiss={() => setIsSignOutOpen(false)} />}
    </EmptyState>
  );
}

export function SignedInAcceptance({invitation: {email, code, programName, role}, user}) {
  const [hasJoined, setHasJoined] = useState(false);
  const {redeemCode, leaveSheet} = useInvitationRedemption(() => setHasJoined(true));
  const {submitForm, submitError, isSubmitting} = useSubmitForm({defaultValues: {}, onSubmit: () => redeemCode(code)});

  if (hasJoined) {
    return <HomeRedirect />;
  }
  if (user.email !== email) {
    return <OtherAccountNotice invitedEmail={email} userEmail={user.email} />;
  }
  return (
    <EmptyState
      icon="email-open-outline"
      title={`Join ${programName}`}
      message={`You’re invited as ${ROLE_PHRASES[role]}.`}>
      {submitError && <Banner tone="error" message={submitError.message} />}
      <Button label="Accept invitation" isLoading={isSubmitting} onPress={submitForm} />
      {leaveSheet}
    </EmptyState>
  );
}
