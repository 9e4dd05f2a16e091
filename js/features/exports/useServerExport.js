import {useDispatch} from 'react-redux';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {EXPORT_FAILURE_MESSAGE} from './exportActions';

/** Returns `[runExport, isExporting]`. `runExport(thunk)` is for a thunk that requests its data from the server. */
export function useServerExport() {
  const dispatch = useDispatch();
  return useAsyncAction((exportThunk) => dispatch(exportThunk), EXPORT_FAILURE_MESSAGE);
}
