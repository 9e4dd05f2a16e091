import {formatLocalDate} from '../../../domain/text/formatting';

/** "Expires Jan 23, 2027" or "Expired Jan 10, 2027". */
export function describeExpiry({isExpired, expiresAt}) {
  return `${isExpired ? 'Expired' : 'Expires'} ${formatLocalDate(expiresAt)}`;
}
