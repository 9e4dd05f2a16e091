import {useSelector} from 'react-redux';
import {Sheet} from '../../components/sheets/Sheet';
import {SkeletonRows} from '../../components/status/Skeleton';
import {selectIsLogComplete} from '../../sync/statusSelectors';
import {CompleteLogGate} from '../syncStatus/CompleteLogGate';

/** Renders `children`, a sheet, once the whole log is on this device. Until then its totals would be too low. */
export function CompleteLogSheet({title, onDismiss, children}) {
  if (useSelector(selectIsLogComplete)) {
    return children;
  }
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <CompleteLogGate skeleton={<SkeletonRows rowCount={3} />} />
    </Sheet>
  );
}
