import {EmptyState} from '../../../components/status/EmptyState';

/** `inboxQuery` is the useApiPages result of GET /feedback/inbox. */
export const isAwaitingConfirmation = (inboxQuery) => Boolean(inboxQuery.currentData?.pages[0].isAwaitingConfirmation);

export function AwaitingConfirmation() {
  return (
    <EmptyState
      icon="account-clock-outline"
      tone="warning"
      title="Waiting for your director"
      message="A coordinator added you. Your cases and feedback requests appear once the program director confirms you."
    />
  );
}
