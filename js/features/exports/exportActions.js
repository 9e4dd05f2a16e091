import {buildCaseCsv} from '../../domain/cases/caseCsv';
import {buildLogSummaryReport} from '../../domain/reports/logSummaryReport';
import {selectToday} from '../../state/deviceSlice';
import {selectAccount, selectLocationsById} from '../../sync/accountSelectors';
import {selectFigures} from '../../sync/figureSelectors';
import {selectProcedureLookup} from '../../sync/recordSelectors';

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
      content: buildCaseCsv(rows, {hasPrivateFields: true}),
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
