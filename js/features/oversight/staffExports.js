// Each export requests its own data, so that a file is current and the server checks access again.
import {buildCaseCsv} from '../../domain/cases/caseCsv';
import {createSearchBuilder} from '../../domain/cases/staffSearch';
import {buildSummaryDocument} from '../../domain/documents/summaryDocument';
import {countBothRoles, sumRoleCounts} from '../../domain/progress/logSummary';
import {buildCohortReport} from '../../domain/reports/cohortReport';
import {buildReviewReport} from '../../domain/reports/reviewReport';
import {buildBaseName} from '../exports/exportActions';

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

/** Returns the options of a request for the cases of a FellowOverview's fellow that match `filter`. */
async function loadFilterOptions(apiClient, {log, requirements}, filter) {
  const params = {path: {fellowId: log.fellow.id}};
  const logValues = await apiClient.sendRequest('GET', '/oversight/fellows/{fellowId}/cases/values', {params});
  return {params, body: createSearchBuilder(logValues, requirements)(filter)};
}

export const shareFellowCases =
  (overview, filter) =>
  async (_dispatch, _getState, {apiClient, services}) => {
    const options = await loadFilterOptions(apiClient, overview, filter);
    const {items} = await apiClient.sendRequest('POST', '/oversight/fellows/{fellowId}/cases/export', options);
    await services.files.shareFile({
      fileName: `${buildBaseName('cases', overview.log.fellow.name, overview.today)}.csv`,
      mimeType: 'text/csv',
      content: buildCaseCsv(items),
    });
  };

export const shareFellowSummary =
  (overview, {range, filter, selectionLabel, isItemized, hasProgress}) =>
  async (_dispatch, _getState, {apiClient, services}) => {
    const options = await loadFilterOptions(apiClient, overview, filter);
    const {log, records, requirements, today} = await apiClient.sendRequest(
      'POST',
      '/oversight/fellows/{fellowId}/document',
      options,
    );
    const periodCaseCount = countBothRoles(sumRoleCounts(log.period.procedureCounts));
    const html = buildSummaryDocument({
      fellowName: log.fellow.name,
      fellowship: log.fellow.fellowship,
      today,
      range,
      records,
      selection: selectionLabel ? {label: selectionLabel, periodCaseCount} : null,
      progress: hasProgress ? {summary: log.summary, requirements} : null,
      isItemized,
    });
    await services.files.sharePdf({baseName: buildBaseName('summary', log.fellow.name, today), html});
  };
