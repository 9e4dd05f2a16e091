import {buildActivity, buildCase, TODAY} from '../../../testing/fixtures';
import {BUCKLE, buildCases, getFigures, TWO_YEARS, TWO_YEARS_WITH_LEAVE, VITRECTOMY} from '../../../testing/progress';

const buildCasesOn = (...dates) => dates.map((surgeryDate) => buildCase({surgeryDate}));

describe('totals', () => {
  test('a primary "PPV + SB" counts once in the total, once as PPV and once as SB', () => {
    expect(getFigures([buildCase({procedureId: 'PPV + SB'})])).toMatchObject({
      cases: {total: 1},
      primaryPpvCount: 1,
      primarySbCount: 1,
    });
  });

  test('an assisted vitrectomy is not a primary PPV', () => {
    expect(getFigures([buildCase({role: 'assisting'})]).primaryPpvCount).toBe(0);
  });

  test('40 injection activities and 2 injection cases are 42 injections', () => {
    const activities = Array.from({length: 40}, () => buildActivity());
    const {injections} = getFigures(buildCases(2, {procedureId: 'Tap and inject'}), {activities});
    expect(injections).toEqual({activityCount: 40, caseCount: 2, total: 42});
  });

  test('activities are not cases', () => {
    expect(getFigures([], {activities: [buildActivity()]}).cases.total).toBe(0);
  });
});

describe('daily streak', () => {
  test('a July 6 case logged on July 7 at 18:00 in Los Angeles counts', () => {
    const record = buildCase({
      surgeryDate: '2026-07-06',
      loggedLocalDate: '2026-07-07',
      loggedAt: '2026-07-08T01:00:00.000Z',
    });
    expect(getFigures([record], {today: '2026-07-07'}).dailyStreak).toBe(1);
  });

  test.each([
    ['Tuesday', 2, '2027-01-12'],
    ['Thursday', 2, '2027-01-14'],
    ['Friday', 0, '2027-01-15'],
  ])('on %s, cases on Monday and Tuesday give %i', (_weekday, expected, today) => {
    expect(getFigures(buildCasesOn('2027-01-12', '2027-01-11'), {today}).dailyStreak).toBe(expected);
  });

  test('a day without a case ends the streak', () => {
    expect(getFigures(buildCasesOn('2027-01-14', '2027-01-12')).dailyStreak).toBe(1);
  });

  test('an imported case does not count', () => {
    expect(getFigures([buildCase({surgeryDate: TODAY, importBatchId: 'batch'})]).dailyStreak).toBe(0);
  });
});

describe('weekly streak', () => {
  test('a Saturday case logged on Monday gives 1', () => {
    const record = buildCase({surgeryDate: '2027-01-09', loggedLocalDate: '2027-01-11'});
    expect(getFigures([record], {today: '2027-01-11'}).weeklyStreak).toBe(1);
  });

  test('2027-01-01 is in the same ISO week as 2026-12-28', () => {
    expect(getFigures(buildCasesOn('2027-01-04', '2027-01-01', '2026-12-28', '2026-12-27')).weeklyStreak).toBe(3);
  });

  test('a week without a case ends the streak', () => {
    expect(getFigures(buildCasesOn('2027-01-11', '2027-01-03')).weeklyStreak).toBe(1);
  });

  test('a latest case before last week gives 0', () => {
    expect(getFigures(buildCasesOn('2027-01-03')).weeklyStreak).toBe(0);
  });
});

describe('months', () => {
  test.each([
    [50, '2026-09-15', 20],
    [8, '2026-07-10', 8],
    [48, '2030-01-01', 2],
  ])('%i cases from July 1 through %s average %i a month', (caseCount, today, expected) => {
    expect(getFigures(buildCases(caseCount, {surgeryDate: '2026-07-02'}), {today}).monthlyAverages.total).toBe(
      expected,
    );
  });

  test('a partial first month counts as a fraction', () => {
    const options = {fellowship: {start: '2026-09-16', end: '2028-09-15'}, today: '2026-10-31'};
    expect(getFigures(buildCases(30, {surgeryDate: '2026-10-01'}), options).monthlyAverages.total).toBe(20);
  });

  test('3 cases this month and 40 last month are a delta of -37', () => {
    const cases = [...buildCases(3, {surgeryDate: '2027-01-01'}), ...buildCases(40, {surgeryDate: '2026-12-31'})];
    expect(getFigures(cases).monthDelta).toEqual({
      thisMonth: '2027-01',
      lastMonth: '2026-12',
      thisMonthCount: 3,
      lastMonthCount: 40,
      difference: -37,
    });
  });

  test('the chart includes months without cases', () => {
    const {months} = getFigures(buildCasesOn('2026-08-03'), {today: '2026-09-01'});
    expect(months.map(({month, primary}) => [month, primary])).toEqual([
      ['2026-07', 0],
      ['2026-08', 1],
      ['2026-09', 0],
    ]);
  });
});

describe('requirements', () => {
  const getProgress = (caseCount, today) =>
    getFigures(buildCases(caseCount), {fellowship: TWO_YEARS, today}).requirements[0];

  test.each([
    ['primary', 1],
    ['any', 2],
  ])('a requirement for the role "%s" counts %i of a primary and an assisted case', (role, expected) => {
    const {requirements} = getFigures([buildCase(), buildCase({role: 'assisting'})], {
      requirements: [{...VITRECTOMY, role}],
    });
    expect(requirements[0].count).toBe(expected);
  });

  test('activities count as primary', () => {
    const options = {activities: [buildActivity()], requirements: [{key: 'injection', minimum: 50, role: 'primary'}]};
    expect(getFigures([], options).requirements[0]).toMatchObject({count: 1, primaryCount: 1});
  });

  test('150 of 100 and 5 of 20 fill the ring to 62%', () => {
    const cases = [...buildCases(150), ...buildCases(5, {procedureId: 'Scleral buckle'})];
    expect(getFigures(cases, {requirements: [VITRECTOMY, BUCKLE]}).requirementPercent).toBe(62);
  });

  test('29 of 100 fill the ring to 29% despite floating-point error', () => {
    expect(getFigures(buildCases(29)).requirementPercent).toBe(29);
  });

  test('a minimum of zero is met', () => {
    expect(getFigures([], {requirements: [{...VITRECTOMY, minimum: 0}]}).requirementPercent).toBe(100);
  });

  test('a program’s own requirement counts each case with a chosen procedure or step once', () => {
    const trauma = {
      ...VITRECTOMY,
      key: 'program-1',
      body: 'Program',
      procedureIds: ['Open globe repair'],
      stepKeys: ['retinectomy'],
    };
    const cases = [
      buildCase({procedureId: 'Open globe repair', stepKeys: ['retinectomy']}),
      buildCase({stepKeys: ['retinectomy']}),
      buildCase(),
    ];
    expect(getFigures(cases, {requirements: [trauma]}).requirements[0].count).toBe(2);
  });

  test('on day 200 of 730, after 90 days of leave, 17.2 of 100 are expected', () => {
    const {requirements} = getFigures([], {fellowship: TWO_YEARS_WITH_LEAVE, today: '2026-01-16'});
    expect(requirements[0].expectedCount).toBe(17.1875);
  });

  test.each([
    [25, 1],
    [26, 0],
  ])('%i of 100 on day 184 of 730 is %i behind pace', (caseCount, expected) => {
    expect(getProgress(caseCount, '2025-12-31').paceGap).toBe(expected);
  });

  test.each([
    ['2025-06-01', 0],
    ['2030-01-01', 100],
  ])('outside the fellowship, on %s, an empty log is %i behind pace', (today, expected) => {
    expect(getProgress(0, today).paceGap).toBe(expected);
  });

  test('pace uses the primary count even if the requirement accepts any role', () => {
    const options = {requirements: [{...VITRECTOMY, role: 'any'}], fellowship: TWO_YEARS, today: '2025-12-31'};
    expect(getFigures(buildCases(30, {role: 'assisting'}), options).requirements[0].paceGap).toBe(26);
  });
});

describe('after an exit on December 31', () => {
  const fellowship = {...TWO_YEARS, lastDate: '2025-12-31'};
  const getFiguresOn = (today, caseCount) =>
    getFigures(buildCases(caseCount, {surgeryDate: '2025-12-30'}), {fellowship, today});

  test.each(['2026-01-01', '2027-01-09', '2030-01-01'])('184 cases from July 1 average 30.7 a month on %s', (today) => {
    expect(getFiguresOn(today, 184).monthlyAverages.total).toBeCloseTo(30.7, 1);
  });

  test('the gap stays that of the exit date', () => {
    expect(getFiguresOn('2027-01-09', 25).requirements[0].paceGap).toBe(1);
  });

  test('no figure changes on a later day', () => {
    expect(getFiguresOn('2027-01-09', 25)).toEqual(getFiguresOn('2025-12-31', 25));
  });
});

describe('attendings', () => {
  test('linked spellings are one row under the confirmed name', () => {
    const misspelled = buildCase({attendingName: 'Okafer', attendingMemberId: 'okafor', role: 'assisting'});
    expect(getFigures([buildCase(), misspelled]).attendings).toEqual([
      {key: 'okafor', name: 'Ada Okafor', primary: 1, assisting: 1},
    ]);
  });

  test('unlinked spellings with the same normalized name are one row', () => {
    const cases = ['lee', 'Dr. Lee'].map((attendingName) => buildCase({attendingName}));
    expect(getFigures(cases).attendings).toEqual([{key: 'lee', name: 'Dr. Lee', primary: 2, assisting: 0}]);
  });
});
