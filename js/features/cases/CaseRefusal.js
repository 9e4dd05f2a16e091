import {Button} from '../../components/controls/Button';
import {Grid} from '../../components/layout/Layout';
import {RefusalBanner} from '../syncStatus/RefusalBanner';
import {RetryButton} from './RetryButton';

/** Why the server refused the case `record`, with Edit and Retry. */
export function CaseRefusal({record, onEdit}) {
  return (
    <>
      <RefusalBanner syncError={record.syncError} />
      <Grid columnCount={2}>
        <Button isCompact label="Edit" icon="pencil-outline" variant="outlined" onPress={onEdit} />
        <RetryButton record={record} variant="outlined" />
      </Grid>
    </>
  );
}
