import {useDispatch, useStore} from 'react-redux';
import {useToast} from '../../components/Toast';
import {useAsyncAction} from '../../components/useAsyncAction';
import {buildCaseCsv} from '../../domain/caseCsv';
import {buildLogSummaryReport} from '../../domain/reports/logSummaryReport';
import {selectToday} from '../../state/deviceSlice';
import {selectAccount, selectLocationsById} from '../../sync/accountSelectors';
import {selectProcedureLookup} from '../../sync/recordSelectors';
import {selectIsLogComplete} from '../../sync/statusSelectors';
import {selectFigures} from '../stats/figureSelectors';

export const EXPORT_FAILURE_MESSAGE = 'Couldn’t create the file. Try again.';

export const shareOwnCases =
  (cases) =>
  (_dispatch, getState, {services}) => {
    const getProcedure = selectProcedureLookup(getState());
    const locationsById = selectLocationsById(getState());
    const rows = cases.map((record) => ({
      ...record,
      procedure: getProcedure(record.procedureId),
      locationName: locationsById.get(record.locationId)?.name,
    }));
    return services.files.shareFile({
      fileName: `plana-cases-${selectToday(getState())}.csv`,
      mimeType: 'text/csv',
      content: buildCaseCsv(rows),
    });
  };

export const shareLogSummary =
  () =>
  (_dispatch, getState, {services}) => {
    const {user, fellowship} = selectAccount(getState());
    const today = selectToday(getState());
    const html = buildLogSummaryReport({
      fellowName: user.displayName,
      fellowship,
      figures: selectFigures(getState()),
      today,
    });
    return services.files.sharePdf({baseName: `plana-summary-${today}`, html});
  };

/** Returns `[runExport, isExporting]`. `runExport(thunk)` refuses a partly downloaded log, whose totals are too low. */
export function useExport() {
  const dispatch = useDispatch();
  const store = useStore();
  const showToast = useToast();
  return useAsyncAction(async (exportThunk) => {
    if (selectIsLogComplete(store.getState())) {
      await dispatch(exportThunk);
    } else {
      showToast({message: 'Your log hasn’t finished downloading. Try again after it syncs.', isError: true});
    }
  }, EXPORT_FAILURE_MESSAGE);
}
