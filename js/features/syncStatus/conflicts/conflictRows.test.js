import {buildActivity, buildCase, CATALOG} from '../../../../testing/fixtures';
import {indexById} from '../../../domain/collections';
import {COLLECTIONS} from '../../../sync/collections';
import {listConflictRows} from './conflictRows';

const LOOKUPS = {
  getProcedure: (id) => ({name: `Name of ${id}`}),
  locationsById: indexById([
    {id: 'Location A', name: 'Main OR'},
    {id: 'Location B', name: 'VA Hospital'},
  ]),
  requirements: CATALOG.requirements,
};
const RECORDS = {
  cases: buildCase({patientCode: 'A-17'}),
  activities: buildActivity({type: 'laser'}),
  procedures: {name: 'Macular buckle', category: 'SB', group: 'buckle_alone', requirementKeys: ['scleral_buckle']},
};

const listRows = (collection, lostValues) =>
  listConflictRows({collection, record: RECORDS[collection], lostValues}, LOOKUPS);

test.each([
  ['cases', {procedureId: 'PPV'}, 'Procedure', 'Name of PPV', 'Name of PPV for RD'],
  ['cases', {locationId: 'Location B'}, 'Location', 'VA Hospital', 'Main OR'],
  ['cases', {surgeryDate: '2027-01-05'}, 'Date', 'Jan 5, 2027', 'Jan 12, 2027'],
  ['cases', {stepKeys: ['sf6', 'endolaser']}, 'Steps', 'Endolaser; SF6', ''],
  ['cases', {role: 'assisting'}, 'Role', 'Assisting', 'Primary'],
  ['cases', {patientCode: null}, 'Patient code', '', 'A-17'],
  ['cases', {deletedAt: '2027-01-13T00:00:00.000Z'}, 'Status', 'Deleted', 'In your log'],
  ['activities', {laserType: 'prp'}, 'Laser type', 'PRP', ''],
  ['procedures', {requirementKeys: ['vitrectomy']}, 'Counts toward', 'Vitrectomy', 'Scleral buckle'],
])('in %s, the lost value %j is shown as %s', (collection, lostValues, label, lostText, currentText) => {
  expect(listRows(collection, lostValues)).toEqual([{label, lostText, currentText}]);
});

test.each(Object.keys(RECORDS))('every editable field of %s has its own label', (collection) => {
  const {editableFields} = COLLECTIONS[collection];
  const rows = listRows(collection, Object.fromEntries(editableFields.map((field) => [field, null])));
  expect(new Set(rows.map(({label}) => label)).size).toBe(editableFields.length);
});
