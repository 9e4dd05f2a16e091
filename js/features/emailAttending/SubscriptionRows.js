import {SwitchRow} from '../../components/controls/SwitchRow';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {RowGroup} from '../../components/layout/Card';
import {Section} from '../../components/layout/Section';
import {ListRow} from '../../components/lists/ListRow';
import {Banner} from '../../components/status/Banner';
import {formatCount} from '../../domain/text/formatting';

/** `params` carry the token of the settings link. */
export function SubscriptionRows({
  settings: {email, programName, isSubscribed, isAwaitingConfirmation, pendingCount},
  params,
}) {
  const putSubscription = useApiMutation('PUT', '/email-settings/subscription', {isAnonymous: true});
  const postResend = useApiMutation('POST', '/email-settings/resend', {isAnonymous: true});
  const [saveSubscription, isSaving] = useAsyncAction((enabled) =>
    putSubscription({...params, body: {enabled}}, `Request emails are ${enabled ? 'on' : 'off'}`),
  );
  const [resendRequests, isResending] = useAsyncAction(() => postResend(params, `Sent to ${email}`));

  if (!programName) {
    return <Banner message="You’re no longer in a program, so Plana sends you no requests." />;
  }
  return (
    <Section title={programName}>
      {isAwaitingConfirmation && (
        <Banner tone="warning" message="Requests start once the program director confirms you." />
      )}
      <RowGroup>
        <SwitchRow
          icon="email-outline"
          title="Email me requests"
          subtitle={email}
          value={isSubscribed}
          isDisabled={isSaving}
          onChange={saveSubscription}
        />
        {isSubscribed && pendingCount > 0 && (
          <ListRow
            icon="email-sync-outline"
            label="Send waiting requests again"
            title="Send waiting requests again"
            subtitle={`${formatCount(pendingCount, 'request')}, with new links`}
            isDisabled={isResending}
            trailing={null}
            onPress={resendRequests}
          />
        )}
      </RowGroup>
    </Section>
  );
}
