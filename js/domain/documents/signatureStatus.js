import {formatLongDate} from './periods';

export const SIGNATURE_STATUS_LABELS = {valid: 'Signature on record', superseded: 'Superseded', revoked: 'Revoked'};

/** What a director affirms by signing. */
export const SIGNATURE_STATEMENT =
  'I have reviewed this log. To the best of my knowledge, it is an accurate record of this fellow’s training in this period.';

/** Returns why a signature no longer stands, or null if it does. */
export function describeInvalidity({status, statusDate}) {
  if (status === 'valid') {
    return null;
  }
  const event = status === 'revoked' ? 'The program revoked this signature' : 'A newer signature replaced this one';
  return `${event} on ${formatLongDate(statusDate)}.`;
}
