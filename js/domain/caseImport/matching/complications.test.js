import {matchComplications} from './complications';

test.each([
  ['Entry site break, lens touch', ['iatrogenic_tear', 'lens_touch']],
  ['Posterior capsule tear', ['capsule_rupture']],
  ['Suprachoroidal haemorrhage', ['choroidal_hemorrhage']],
  ['Corneal abrasion', ['other']],
  ['PCR/SCH', ['capsule_rupture', 'choroidal_hemorrhage']],
  ['Lens touch / corneal abrasion', ['lens_touch', 'other']],
  ['Retinal tear s/p laser', ['iatrogenic_tear']],
  ['Break 2/2 trocar insertion', ['iatrogenic_tear']],
  ['PCR w/ vitreous loss', ['capsule_rupture']],
  ['PCR w/dropped nucleus', ['capsule_rupture', 'dropped_lens_fragment']],
  ['PCR with dropped nucleus', ['capsule_rupture', 'dropped_lens_fragment']],
  ['c/b lens touch', ['lens_touch']],
  ['Vitreous loss without retinal tear', ['other']],
  ['PCR, otherwise uneventful', ['capsule_rupture']],
  ['No breaks but lens touch', ['lens_touch']],
  ['No tears; lens touch', ['lens_touch']],
  ['No tears. Lens touch.', ['lens_touch']],
  ['Uncomplicated except lens touch', ['lens_touch']],
  ['Post. capsule tear', ['capsule_rupture']],
  ['No breaks', []],
  ['No breaks/tears', []],
  ['No tear, no hemorrhage', []],
  ['w/o complications', []],
  ['None, N/A', []],
])('"%s" is certainly %j', (text, expected) => {
  expect(matchComplications(text)).toMatchObject({confidence: 'certain', candidates: [{value: expected}]});
});

test.each([
  'No tears, breaks or hemorrhage',
  'No PCR and lens touch',
  'No complications. Discharged home.',
  'None per Dr. Lee',
])('the user is asked about "%s"', (text) => {
  expect(matchComplications(text).confidence).toBe('suggested');
});

test('a remark after a negation is no complication by default', () => {
  expect(matchComplications('No complications. Discharged home.').candidates[0].value).toEqual([]);
});
