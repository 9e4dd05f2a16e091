// Each export requests its own data, so that a file is current and the server checks access again.
import {useDispatch} from 'react-redux';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {buildCaseCsv} from '../../domain/cases/caseCsv';
import {createSearchBuilder} from '../../domain/cases/staffSearch';
import {buildCohortReport} from '../../domain/reports/cohortReport';
import {buildReviewReport} from '../../domain/reports/reviewReport';
import {foldText} from '../../domain/text/text';
import {EXPORT_FAILURE_MESSAGE} from '../exports/exportActions';

/** ('review', 'Tomás Bianchi') → "plana-review-tomas-bianchi". A name is user text, so only [a-z0-9] is kept. */
function buildBaseName(...parts) {
  return ['plana', ...foldText(parts.join(' ')).match(/[a-z0-9]+/g)].join('-');
}

export const shareCohortReport =
  (range) =>
  async (_dispatch, _getState, {apiClient, services}) => {
    const report = await apiClient.sendRequest('GET', '/oversight/cohort-report', {params: {query: range}});
    await services.files.sharePdf({
      baseName: buildBaseName('cohort', report.today),
      html: buildCohortReport(report, range),
    });
  };

export const shareReviewReport =
  (fellow, range) =>
  async (_dispatch, _getState, {apiClient, services}) => {
    const params = {path: {fellowId: fellow.id}, query: range};
    const report = await apiClient.sendRequest('GET', '/oversight/fellows/{fellowId}/review-report', {params});
    await services.files.sharePdf({
      baseName: buildBaseName('review', fellow.name, report.today),
      html: buildReviewReport(report, range),
    });
  };

export const shareFellowCases =
  ({log: {fellow}, requirements, today}, filter) =>
  async (_dispatch, _getState, {apiClient, services}) => {
    const params = {path: {fellowId: fellow.id}};
    const logValues = await apiClient.sendRequest('GET', '/oversight/fellows/{fellowId}/cases/values', {params});
    const options = {params, body: createSearchBuilder(logValues, requirements)(filter)};
    const {items} = await apiClient.sendRequest('POST', '/oversight/fellows/{fellowId}/cases/export', options);
    await services.files.shareFile({
      fileName: `${buildBaseName('cases', fellow.name, today)}.csv`,
      mimeType: 'text/csv',
      content: buildCaseCsv(items),
    });
  };

/** Returns `[runExport, isExporting]`. `runExport` takes one of the thunks above, and shows a failure as a toast. */
export function useStaffExport() {
  const dispatch = useDispatch();
  return useAsyncAction((exportThunk) => dispatch(exportThunk), EXPORT_FAILURE_MESSAGE);
}
