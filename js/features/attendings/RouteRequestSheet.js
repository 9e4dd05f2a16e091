import {RecipientSheet} from '../feedback/routing/RecipientSheet';
import {describeUnroutedReason} from './unroutedReasons';

/** Routes an unrouted `request`. If its typed name matches no one, it also offers to link that name. */
export function RouteRequestSheet({request, today, directory, openSheet, onDismiss}) {
  const unlinkedName =
    request.reason === 'no_match'
      ? directory.unlinkedNames.find(({variant}) => variant === request.variant)
      : undefined;
  return (
    <RecipientSheet
      request={request}
      today={today}
      message={`${describeUnroutedReason(request)}.`}
      suggestedIds={unlinkedName?.suggestedMemberIds}
      alternative={
        unlinkedName && {label: 'Link the name for all its cases', onPress: () => openSheet('linkName', {unlinkedName})}
      }
      onDismiss={onDismiss}
    />
  );
}
