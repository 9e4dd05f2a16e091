import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Text} from '../../components/content/Text';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {RowGroup} from '../../components/layout/Card';
import {FormSheet} from '../../components/sheets/FormSheet';
import {listReceivableTypes} from '../../domain/account/notificationTypes';
import {toggleItem} from '../../domain/collections';
import {selectAccount} from '../../sync/accountSelectors';
import {NotificationTypeRow} from './NotificationTypeRow';
import {answerOffer, selectPreferences} from './preferences';

function OfferForm({program, offeredTypes, onDecline}) {
  const dispatch = useDispatch();
  const suggestedTypes = offeredTypes.filter((type) => program.notificationDefaults.includes(type));
  const [acceptedTypes, setAcceptedTypes] = useState(suggestedTypes);
  const form = useSubmitForm({defaultValues: {}, onSubmit: () => dispatch(answerOffer(acceptedTypes))});
  return (
    <FormSheet
      title="Stay in the loop"
      form={form}
      submitLabel="Turn on"
      isSubmitDisabled={acceptedTypes.length === 0}
      alternative={{label: 'Not now', onPress: onDecline}}
      onDismiss={onDecline}>
      <Text color="textMuted">
        {suggestedTypes.length > 0
          ? `We selected what ${program.name} suggests.`
          : 'Choose what you’d like to hear about.'}{' '}
        You can change this any time in More.
      </Text>
      <RowGroup>
        {offeredTypes.map((type) => (
          <NotificationTypeRow
            key={type}
            type={type}
            value={acceptedTypes.includes(type)}
            onChange={() => setAcceptedTypes(toggleItem(acceptedTypes, type))}
          />
        ))}
      </RowGroup>
    </FormSheet>
  );
}

/** Offers the program's defaults to a member who is new or has a new role, and otherwise renders nothing. */
export function NotificationOfferSheet() {
  const dispatch = useDispatch();
  const account = useSelector(selectAccount);
  const preferences = useSelector(selectPreferences);
  const [dismissedRole, setDismissedRole] = useState(null);

  function declineOffer() {
    setDismissedRole(account.membership.role);
    // If the server is unreachable, the offer returns at the next start.
    dispatch(answerOffer([])).catch(() => {});
  }

  if (
    !preferences?.isOfferDue ||
    account.membership?.status !== 'active' ||
    account.membership.role === dismissedRole
  ) {
    return null;
  }
  const offeredTypes = listReceivableTypes(account).filter((type) => !preferences.enabledTypes.includes(type));
  return (
    offeredTypes.length > 0 && (
      <OfferForm program={account.program} offeredTypes={offeredTypes} onDecline={declineOffer} />
    )
  );
}
