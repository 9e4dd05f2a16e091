import Papa from 'papaparse';
import {buildCase} from '../../../testing/fixtures';
import {buildCaseCsv} from './caseCsv';

const buildRow = (fields) => ({
  ...buildCase(fields),
  procedure: {name: 'PPV', category: 'PPV', cptCode: '67036'},
  locationName: 'Main OR',
});

test('the file has a byte order mark, readable headers and labels', () => {
  expect(buildCaseCsv([buildRow({attendingName: 'Muñoz, "Luis"'})])).toBe(
    '\ufeffDate,Procedure,Category,CPT,Diagnosis,Role,Location,Attending,Patient code,Steps,Eye\r\n' +
      '2027-01-12,PPV,PPV,67036,Mac-off RRD,Primary,Main OR,"Muñoz, ""Luis""",,,',
  );
});

test.each(['+PVD', '=1+1', '-2', '@SUM(A1)', '=1\n+1'])(
  '%j gets an apostrophe, so that it is not a formula',
  (diagnosis) => {
    const [row] = Papa.parse(buildCaseCsv([buildRow({diagnosis})]), {header: true}).data;
    expect(row.Diagnosis).toBe(`'${diagnosis}`);
  },
);

test('the owner’s file has the steps, eye, complications and private note', () => {
  const row = buildRow({
    stepKeys: ['sf6', 'endolaser'],
    eye: 'left',
    complicationKeys: ['lens_touch'],
    privateNote: 'Go slower',
  });
  expect(buildCaseCsv([row], {hasPrivateFields: true})).toMatch(/,Endolaser; SF6,Left eye,Lens touch,Go slower,,$/);
});
