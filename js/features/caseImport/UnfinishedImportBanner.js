import {useDispatch, useSelector} from 'react-redux';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {Banner} from '../../components/status/Banner';
import {formatPartialCount, sumRecordCounts} from '../../domain/text/recordCounts';
import {selectImportedCounts} from './importSelectors';
import {dismissUnfinishedImport, selectUnfinishedImport} from './unfinishedImport';

/** Reports an import that saved only some of its cases, such as when the app was terminated during it. */
export function UnfinishedImportBanner() {
  const dispatch = useDispatch();
  const unfinishedImport = useSelector(selectUnfinishedImport);
  const savedCount = useSelector((state) =>
    unfinishedImport ? sumRecordCounts(selectImportedCounts(state, unfinishedImport.importBatchId)) : 0,
  );
  const [dismissBanner] = useAsyncAction(() => dispatch(dismissUnfinishedImport()));
  if (savedCount === 0 || savedCount >= sumRecordCounts(unfinishedImport)) {
    return null;
  }
  const countText = formatPartialCount(savedCount, unfinishedImport);
  return (
    <Banner
      tone="warning"
      message={`Your last import has saved only ${countText}. Import the same file again to add the rest.`}
      action={{label: 'Dismiss', onPress: dismissBanner}}
    />
  );
}
