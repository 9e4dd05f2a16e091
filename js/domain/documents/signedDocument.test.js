import {buildRecords, buildSignedLog, getDocumentText} from '../../../testing/signedLogFixtures';
import {buildSignedDocument} from './signedDocument';

const buildText = (logFields, log = {cases: [{}]}) =>
  getDocumentText(buildSignedDocument({signedLog: buildSignedLog(logFields), records: buildRecords(log)}));

test('the totals are the stored ones', () => {
  expect(buildText()).toContain('All cases 604 188 792 Vitrectomy 531 152 683');
});

test('the signature has the signer and the time', () => {
  expect(buildText()).toContain(
    'Ada Okafor Program director · Signed electronically on January 4, 2027 (2027-01-04 18:30 UTC)',
  );
});

test('a copy without a link says so', () => {
  expect(buildText()).toContain('This copy has no verification link.');
});

test('a superseded signature is marked', () => {
  expect(buildText({status: 'superseded', statusDate: '2027-01-10'})).toContain(
    'A newer signature replaced this one on January 10, 2027. It no longer stands.',
  );
});

test('cases are itemized oldest first', () => {
  const cases = [
    {procedureId: 'Scleral buckle', role: 'assisting'},
    {procedureId: 'PPV', surgeryDate: '2026-07-02', stepKeys: ['endolaser']},
  ];
  expect(buildText({}, {cases})).toContain(
    '1 Jul 2, 2026 Pars plana vitrectomy Endolaser 67036 Primary Ada Okafor Location A 2 Oct 5, 2026 Scleral buckle 67107 Assisting',
  );
});

test('a list of several pages has every case once', () => {
  expect(buildText({}, {cases: Array(100).fill({})}).match(/Oct 5, 2026/g)).toHaveLength(100);
});

test('markup in names and titles stays text', () => {
  const name = '<img src=x>';
  const records = buildRecords({cases: [{attendingName: name}], activities: [{type: 'publication', title: name}]});
  const signedLog = buildSignedLog({fellowName: name, signerName: name, programName: name});
  expect(buildSignedDocument({signedLog, records})).not.toContain('<img');
});
