import {previewRows} from '../../../testing/spreadsheets';

const listOperations = ({ready}) => ready.map(({options}) => options.procedureId.label);
const buildRows = (procedures, cells) => procedures.map((Procedure) => ({Procedure, Diagnosis: 'FTMH', ...cells}));

describe('with a case ID', () => {
  const ROWS = buildRows(['67036', '66986'], {'Case ID': 'C1', Diagnosis: 'Dislocated IOL', Eye: 'OD'});

  test('rows become one case', async () => {
    expect(listOperations(await previewRows(ROWS))).toEqual(['PPV + IOL exchange']);
  });

  test('no question is asked', async () => {
    expect((await previewRows(ROWS)).analysis.questions).toEqual([]);
  });

  test('rows need not be adjacent', async () => {
    const {ready} = await previewRows([ROWS[0], {'Case ID': 'C2'}, ROWS[1]]);
    expect(ready.map(({source}) => source.rowNumbers)).toEqual([[2, 4], [3]]);
  });

  test.each([{Date: '2027-01-11'}, {Role: 'Assistant'}, {Eye: 'OS'}, {'Case ID': 'C2'}])(
    'a row that differs by %j is another case',
    async (cells) => {
      expect((await previewRows([ROWS[0], {...ROWS[1], ...cells}])).ready).toHaveLength(2);
    },
  );

  test('a placeholder is not an ID', async () => {
    expect((await previewRows(buildRows(['PPV', 'PPV'], {'Case ID': 'N/A'}))).ready).toHaveLength(2);
  });

  test('an episode number is not kept', async () => {
    const {readyValues} = await previewRows([{'Episode ID': '90000001'}]);
    expect(readyValues).toMatchObject([{patientCode: ''}]);
  });
});

describe('without a case ID', () => {
  const ROWS = [
    ...buildRows(['Vitrectomy', 'ILM peel']),
    ...buildRows(['Vitrectomy', 'Vitrectomy'], {Diagnosis: 'VH'}),
  ];

  test('one question proposes the grouping', async () => {
    expect((await previewRows(ROWS)).analysis.questions).toMatchObject([
      {key: 'combinesRows', answer: true, combinedCount: 3, separateCount: 4},
    ]);
  });

  test('a step joins its vitrectomy, and identical operations stay apart', async () => {
    expect(listOperations(await previewRows(ROWS))).toEqual(['PPV + ILM peel', 'PPV', 'PPV']);
  });

  test.each([{combinesRows: false}, {separateRowNumbers: [2, 3]}])('the answer %j keeps each row', async (answers) => {
    expect((await previewRows(ROWS, {answers})).ready).toHaveLength(4);
  });

  test('rows that each list several steps stay apart', async () => {
    expect((await previewRows(buildRows(['PPV/EL/SF6', 'SB/cryo'], {Diagnosis: 'RRD'}))).ready).toHaveLength(2);
  });

  test('a row with only a step continues the case above it', async () => {
    const continuation = {Date: '', Procedure: 'Scleral buckle', Diagnosis: '', Role: '', Location: '', Attending: ''};
    expect(listOperations(await previewRows([{Procedure: 'Vitrectomy'}, continuation]))).toEqual(['PPV + SB']);
  });

  test('a laser and an injection stay apart', async () => {
    expect((await previewRows(buildRows(['PRP', 'Avastin'], {Diagnosis: 'PDR'}))).ready).toHaveLength(2);
  });
});
