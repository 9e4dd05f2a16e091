import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';

/** Confirms "Not my case". Other props go to ConfirmSheet. */
export function DeclineSheet({hasRequest, ...props}) {
  const message = hasRequest
    ? 'The request goes back to the program director, and the case leaves your list.'
    : 'The case leaves your list, and the program director can assign it to the right attending.';
  return (
    <ConfirmSheet
      {...props}
      title="Not your case?"
      message={message}
      confirmLabel={hasRequest ? 'Return request' : 'Return case'}
    />
  );
}
