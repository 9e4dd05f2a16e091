import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../dev/standIns/fakeServer';
import {buildAccount, buildActivity, buildCase, buildRecord, FELLOWSHIP} from '../../../testing/fixtures';
import {buildFellowLog, buildStaffRoutes, PROGRESS_CONTEXT} from '../../../testing/oversightFixtures';
import {chooseOption, fillField, pressButton, pressRole, renderApp} from '../../../testing/renderApp';
import {buildRecords, getSharedPdfText} from '../../../testing/signedLogFixtures';

const CASES = [
  buildCase({patientCode: 'Z-99', privateNote: 'Tremor', complicationKeys: ['lens_touch']}),
  buildCase({role: 'assisting', locationId: 'Location B'}),
  buildCase({procedureId: 'PPV', surgeryDate: '2026-08-03'}),
];
const CONFIRMED_ACCOUNT = buildAccount('fellow', {fellowship: {...FELLOWSHIP, requirementsConfirmed: true}});

const renderCases = (options) => renderApp({path: 'cases', records: {cases: CASES}, ...options});

async function openSheet() {
  await pressButton('Export and import');
  await pressButton('Share PDF');
}

/** Returns the text of the PDF with the switches `switchNames` toggled. */
async function createPdf({services}, ...switchNames) {
  await openSheet();
  for (const name of switchNames) {
    await pressRole('switch', name);
  }
  await pressButton('Create PDF');
  return getSharedPdfText(services);
}

test('procedures are spelled out with their CPT numbers', async () => {
  expect(await createPdf(await renderCases())).toContain('Pars plana vitrectomy for retinal detachment 67108 1 1 2');
});

test('locations are listed with their counts', async () => {
  expect(await createPdf(await renderCases())).toContain('Location A 2 0 2 Location B 0 1 1');
});

test('unconfirmed starter targets are left out by default', async () => {
  expect(await createPdf(await renderCases())).not.toContain('Requirement progress');
});

test('starter targets that the fellow includes are labeled', async () => {
  expect(await createPdf(await renderCases(), /^Requirement progress/)).toContain('Starter targets, not yet confirmed');
});

test('confirmed targets are cumulative to the end of the period', async () => {
  const app = await renderCases({account: CONFIRMED_ACCOUNT, path: 'cases?from=2026-09-01&to=2026-12-31'});
  expect(await createPdf(app)).toContain('Vitrectomy AUPO Primary 1 100 No');
});

test('the dates of the filter are the period', async () => {
  expect(await createPdf(await renderCases({path: 'cases?month=2026-08'}))).toMatch(
    /Period August 1, 2026 to August 31, 2026 .* Total cases 1 /,
  );
});

test('the PDF states the filter that selected its cases', async () => {
  expect(await createPdf(await renderCases({path: 'cases?role=primary'}))).toContain(
    '2 of the 3 cases in the period (Primary)',
  );
});

test('a filtered PDF counts no activities', async () => {
  const app = await renderCases({path: 'cases?role=primary', records: {cases: CASES, activities: [buildActivity()]}});
  expect(await createPdf(app)).toContain('Injections 0');
});

test('the filter can be switched off', async () => {
  expect(await createPdf(await renderCases({path: 'cases?role=primary'}), /^Use the current filter/)).toContain(
    'Total cases 3',
  );
});

test('search text selects cases but is not printed', async () => {
  const app = await renderCases();
  await fillField('Search cases', 'z-99');
  const text = await createPdf(app);
  expect(text).toContain('1 of the 3 cases in the period (Custom search)');
  expect(text).not.toMatch(/z-99/i);
});

test('a complication filter is not named', async () => {
  const text = await createPdf(await renderCases({path: 'cases?complicationKey=lens_touch'}));
  expect(text).toContain('1 of the 3 cases in the period (Custom search)');
});

test('itemized cases have no diagnosis, patient code or private detail', async () => {
  const text = await createPdf(await renderCases(), /^List every case/);
  expect(text).toContain('Itemized cases');
  expect(text).not.toMatch(/Mac-off|Z-99|Tremor|lens.touch/i);
});

test('an earlier program has its own summary', async () => {
  const earlier = {
    ...FELLOWSHIP,
    programId: 'harbor',
    programName: 'Harborview',
    start: '2025-07-01',
    lastDate: '2026-06-30',
  };
  const cases = [...CASES, buildCase({programId: 'harbor', surgeryDate: '2026-01-05'})];
  const {services} = await renderCases({
    account: buildAccount('fellow', {earlierFellowships: [earlier]}),
    records: {cases},
  });
  await openSheet();
  await chooseOption('Harborview');
  await pressButton('Create PDF');
  expect(getSharedPdfText(services)).toMatch(/Program Harborview .* Total cases 1 /);
});

test('markup in a profile name and a custom procedure stays text', async () => {
  const name = '<img src=x onerror="alert(1)">';
  const app = await renderCases({
    account: buildAccount('fellow', {user: {displayName: name}}),
    records: {
      procedures: [buildRecord({id: 'custom', name, category: 'other', group: 'other', requirementKeys: []})],
      cases: [buildCase({procedureId: 'custom'})],
    },
  });
  expect(await createPdf(app, /^List every case/)).toContain('&lt;img src=x onerror=&quot;alert(1)&quot;&gt; (custom)');
  expect(app.services.files.sharePdf.mock.lastCall[0].html).not.toContain('<img');
});

test('a log that has not finished downloading offers no PDF', async () => {
  await renderCases({routes: {'GET /sync/pull': () => buildErrorResponse(503)}});
  await openSheet();
  expect(screen.queryByRole('button', {name: 'Create PDF'})).toBeNull();
});

test('a failed conversion shows an error toast', async () => {
  const app = await renderCases();
  app.services.files.sharePdf.mockRejectedValue(new Error('Conversion failed'));
  await createPdf(app);
  expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t create the file. Try again.');
});

test('staff get the summary of the records that the server returns for their period', async () => {
  const log = buildFellowLog('Maya Raman');
  const sendDocument = ({body}) => ({
    ...PROGRESS_CONTEXT,
    log,
    records: buildRecords({cases: [{surgeryDate: body.from}]}),
  });
  const {services} = await renderApp({
    path: 'fellows/maya?from=2026-09-01',
    account: buildAccount('coordinator'),
    routes: {...buildStaffRoutes([log]), 'POST /oversight/fellows/maya/document': sendDocument},
  });
  await pressButton('Share PDF');
  await pressRole('switch', /^List every case/);
  await pressButton('Create PDF');
  expect(getSharedPdfText(services)).toContain('1 Sep 1, 2026 Pars plana vitrectomy for retinal detachment');
});
