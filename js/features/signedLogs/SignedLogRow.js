import {Thumbnail} from '../../components/content/Thumbnail';
import {ListRow} from '../../components/lists/ListRow';
import {formatLongPeriod} from '../../domain/documents/periods';
import {SIGNATURE_STATUS_LABELS} from '../../domain/documents/signatureStatus';
import {formatDate, joinDetails} from '../../domain/text/formatting';
import {STATUS_STYLES} from './statusStyles';

export function SignedLogRow({signedLog, onPress}) {
  const {status, signerName, signedDate} = signedLog;
  return (
    <ListRow
      leading={<Thumbnail {...STATUS_STYLES[status]} />}
      title={formatLongPeriod(signedLog)}
      subtitle={joinDetails(
        status !== 'valid' && SIGNATURE_STATUS_LABELS[status],
        `Signed by ${signerName} on ${formatDate(signedDate)}`,
      )}
      onPress={onPress}
    />
  );
}
