import Papa from 'papaparse';
import {countAddedCredit, previewFile} from '../../../testing/spreadsheets';
import {LAYOUTS} from '../../../testing/spreadsheets/layouts';
import {buildWorkbook} from '../../../testing/spreadsheets/workbook';
import {countDecisions} from './analysis';

const LAYOUT_NAMES = Object.keys(LAYOUTS);
const PRIMARY_COUNTS = {
  vitrectomy: 24,
  scleral_buckle: 6,
  rd_repair: 12,
  complex_rd_repair: 3,
  macular_surgery: 6,
  endolaser_vitrectomy: 3,
  lens_surgery: 6,
};
// 67108 does not show the buckle of a vitrectomy.
const getExpectedCounts = (name) =>
  name === 'rowPerCptNumber' ? {...PRIMARY_COUNTS, scleral_buckle: 3} : PRIMARY_COUNTS;

const previewLayout = (name, options) => previewFile(Papa.unparse(LAYOUTS[name]), options);

describe.each(LAYOUT_NAMES)('the layout %s', (name) => {
  test('has 36 cases', async () => {
    expect((await previewLayout(name)).ready).toHaveLength(36);
  });

  test('gives each requirement its count', async () => {
    expect(countAddedCredit(await previewLayout(name))).toEqual(getExpectedCounts(name));
  });

  test('needs at most five decisions', async () => {
    expect(countDecisions((await previewLayout(name)).analysis)).toBeLessThanOrEqual(5);
  });

  test('gives the same cases from a workbook', async () => {
    const {readyValues} = await previewFile(buildWorkbook({Log: LAYOUTS[name]}));
    expect(readyValues).toEqual((await previewLayout(name)).readyValues);
  });

  test.each(['personalLog', 'rowPerCptNumber'])('adds nothing after the layout %s', async (firstName) => {
    const {readyValues: cases} = await previewLayout(firstName);
    expect((await previewLayout(name, {cases})).ready).toEqual([]);
  });
});
