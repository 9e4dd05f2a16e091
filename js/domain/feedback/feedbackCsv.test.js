import {buildListedRequest} from '../../../testing/feedbackFixtures';
import {buildFeedbackCsv} from './feedbackCsv';

const ANSWER = {status: 'answered', attendingName: 'Luis Muñoz', zwischLevel: 'passive_help', comment: 'Good peel'};

const buildRow = (fields) => buildFeedbackCsv([buildListedRequest('request-1', fields)]).split('\r\n')[1];

test('an answer is one row without a diagnosis or patient code', () => {
  expect(buildRow({...ANSWER, stepKeys: ['sf6', 'ilm_peel'], eye: 'left', patientCode: 'A-12'})).toBe(
    '2027-01-13,Maya Raman,Luis Muñoz,Macula,PPV + ERM peel,ILM peel; SF6,Left eye,Primary,Answered,Passive help,Good peel,',
  );
});

test('an unrouted request has its state and no attending', () => {
  expect(buildRow({status: 'unrouted', attendingName: null})).toBe(
    '2027-01-13,Maya Raman,,Macula,PPV + ERM peel,,,Primary,Waiting for the director,,,',
  );
});

test('a comment that looks like a formula stays text', () => {
  expect(buildRow({...ANSWER, comment: '=1+1'})).toContain(`"'=1+1"`);
});
