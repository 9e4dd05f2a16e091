import {previewFile, previewRows} from '../../../testing/spreadsheets';

const SECOND_YEAR = {today: '2027-09-01'};
const previewDates = (dates, options) =>
  previewRows(
    dates.map((date) => ({Date: date})),
    options,
  );
const listDates = ({readyValues}) => readyValues.map(({surgeryDate}) => surgeryDate);

describe('a date that is written once per day', () => {
  test('repeats in the rows below it', async () => {
    expect(listDates(await previewDates(['7/14/2026', '', '7/15/2026', '"']))).toEqual([
      '2026-07-14',
      '2026-07-14',
      '2026-07-15',
      '2026-07-15',
    ]);
  });

  test('raises one question', async () => {
    expect((await previewDates(['7/14/2026', '', ''])).analysis.questions).toEqual([
      {key: 'repeatsDates', answer: true, rowCount: 2},
    ]);
  });

  test('does not repeat if the user declines', async () => {
    expect(listDates(await previewDates(['7/14/2026', ''], {answers: {repeatsDates: false}}))).toEqual(['2026-07-14']);
  });

  test('does not repeat past an unreadable date', async () => {
    expect(listDates(await previewDates(['7/14/2026', '7/155/2026', '']))).toEqual(['2026-07-14']);
  });

  test('can be a heading in its own row', async () => {
    const preview = await previewFile('Date,Procedure\n7/14/2026,\n,Avastin');
    expect(preview).toMatchObject({readyValues: [{surgeryDate: '2026-07-14'}], problems: []});
  });
});

describe('a date without a year', () => {
  test('takes the only year that the fellowship allows', async () => {
    expect(listDates(await previewDates(['14-Jul', '7/14', 'Jan 5']))).toEqual([
      '2026-07-14',
      '2026-07-14',
      '2027-01-05',
    ]);
  });

  test('is a question if two years fit', async () => {
    expect((await previewDates(['14-Jul'], SECOND_YEAR)).analysis.questions).toMatchObject([
      {key: 'firstDate', answer: null, possibleDates: ['2026-07-14', '2027-07-14']},
    ]);
  });

  test('follows the order of the rows into the next year', async () => {
    const preview = await previewDates(['14-Jul', '20-Aug', '3-Mar', '15-Jul'], {
      ...SECOND_YEAR,
      answers: {firstDate: '2026-07-14'},
    });
    expect(listDates(preview)).toEqual(['2026-07-14', '2026-08-20', '2027-03-03', '2027-07-15']);
  });

  test('is a problem if no year fits', async () => {
    expect((await previewDates(['3-Mar'])).problems).toMatchObject([
      {errors: {surgeryDate: '“3-Mar” isn’t a day of your fellowship so far.'}},
    ]);
  });
});
