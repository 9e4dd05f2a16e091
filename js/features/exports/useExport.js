import {useDispatch, useSelector} from 'react-redux';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {useToast} from '../../components/status/Toast';
import {selectIsLogComplete} from '../../sync/statusSelectors';
import {EXPORT_FAILURE_MESSAGE} from './exportActions';
import {waitForPaint} from './waitForPaint';

/** Returns `[runExport, isExporting]`. `runExport(thunk)` refuses a partly downloaded log, whose totals are too low. */
export function useExport() {
  const dispatch = useDispatch();
  const isLogComplete = useSelector(selectIsLogComplete);
  const showToast = useToast();
  return useAsyncAction(async (exportThunk) => {
    if (isLogComplete) {
      await waitForPaint();
      await dispatch(exportThunk);
    } else {
      showToast({message: 'Your log hasn’t finished downloading. Try again after it syncs.', isError: true});
    }
  }, EXPORT_FAILURE_MESSAGE);
}
