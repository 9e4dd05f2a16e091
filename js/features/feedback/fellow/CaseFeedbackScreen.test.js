import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {buildAnswer, buildRatedOperation, buildRequest} from '../../../../testing/feedbackFixtures';
import {buildAccount, buildCase} from '../../../../testing/fixtures';
import {setUpWideLayout} from '../../../../testing/layout';
import {chooseOption, pressButton, renderApp, runAndFlush} from '../../../../testing/renderApp';

const RECORDS = {
  cases: [
    buildCase({id: 'first-buckle', procedureId: 'Scleral buckle', surgeryDate: '2026-11-03'}),
    buildCase({id: 'second-buckle', procedureId: 'Scleral buckle', surgeryDate: '2026-11-10'}),
    buildCase({id: 'vitrectomy', surgeryDate: '2026-12-01'}),
    buildCase({id: 'waiting', procedureId: 'PPV + SB'}),
    buildCase({id: 'withdrawn', procedureId: 'PPV + ERM peel'}),
    buildCase({id: 'deleted', deletedAt: '2027-01-13T00:00:00.000Z'}),
  ],
  feedbackRequests: [
    buildAnswer('first-buckle', {zwischLevel: 'show_and_tell', comment: 'Your turn next time.'}),
    buildAnswer('second-buckle', {zwischLevel: 'active_help', comment: null}),
    buildAnswer('vitrectomy'),
    buildRequest('waiting', {note: 'Open note', emailedAt: '2027-01-12T18:00:00.000Z'}),
    buildRequest('withdrawn', {status: 'withdrawn', note: 'Withdrawn note'}),
    buildAnswer('deleted', {note: 'Deleted note'}),
  ],
};

const renderFeedback = (options) => renderApp({path: 'feedback', records: RECORDS, ...options});

test('an answer is listed with its level and comment', async () => {
  await renderFeedback();
  expect(screen.getByRole('button', {name: /Controlled peel/})).toHaveTextContent(/Passive help/);
});

test('open requests are listed, and withdrawn requests and deleted cases are not', async () => {
  await renderFeedback();
  expect(screen.getByText(/ note”$/)).toHaveTextContent('“Open note”');
});

test('a group’s plot has a text equivalent with each answer', async () => {
  await renderFeedback();
  expect(screen.getByLabelText(/^Buckle alone/)).toHaveAccessibleName(
    'Buckle alone, 2 answers · Latest: Active help. Recent levels, oldest first: Show and tell, Active help',
  );
});

test('a group opens only its own answers', async () => {
  await renderFeedback();
  await pressButton(/^Buckle alone/);
  expect(screen.getByText('Your turn next time.')).toBeOnTheScreen();
  expect(screen.queryByText('Controlled peel.')).toBeNull();
});

test('an answer stays in the group that it rated after the case is edited', async () => {
  const ratedOperation = buildRatedOperation('Scleral buckle');
  await renderFeedback({
    records: {cases: [buildCase({id: 'edited'})], feedbackRequests: [buildAnswer('edited', {ratedOperation})]},
  });
  expect(screen.getByLabelText(/^Buckle alone, 1 answer/)).toBeOnTheScreen();
});

test('Ask on a group without feedback requests it for the chosen case', async () => {
  const {syncStore} = await renderFeedback();
  await pressButton('Ask for feedback: Macula');
  await pressButton(/PPV \+ ERM peel/);
  await pressButton('Send request');
  expect(syncStore.listRecords('feedbackRequests')).toContainEqual(
    expect.objectContaining({caseId: 'withdrawn', status: 'pending'}),
  );
});

test('with feedback off, a group without feedback has no Ask button', async () => {
  await renderFeedback({account: buildAccount('fellow', {program: {feedbackEnabled: false}})});
  expect(screen.getByText('1 case · No feedback yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Ask/})).toBeNull();
});

test('the procedure filter narrows the answers', async () => {
  await renderFeedback();
  await chooseOption('Answers');
  await pressButton('Procedure filter: All');
  await chooseOption('PPV for RD');
  expect(screen.getByText('Controlled peel.')).toBeOnTheScreen();
  expect(screen.queryByText('Your turn next time.')).toBeNull();
});

test('Waiting lists an open request with its delivery state', async () => {
  await renderFeedback();
  await chooseOption('Waiting · 1');
  expect(screen.getByRole('button', {name: /Ada Okafor/})).toHaveTextContent(/Sent by email/);
});

test('a request opens its case', async () => {
  await renderFeedback();
  await pressButton(/Open note/);
  expect(screen.getByRole('button', {name: 'Withdraw request'})).toBeOnTheScreen();
});

describe('when the window becomes narrow', () => {
  setUpWideLayout();

  test('the list stays mounted', async () => {
    await renderFeedback();
    const comment = screen.getByText('Controlled peel.');
    await runAndFlush(() => Dimensions.set({window: {...Dimensions.get('window'), width: 390}}));
    expect(comment).toBeOnTheScreen();
  });
});
