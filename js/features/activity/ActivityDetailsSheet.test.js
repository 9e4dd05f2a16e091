import {screen} from '@testing-library/react-native';
import {buildActivity} from '../../../testing/fixtures';
import {chooseOption, fillField, pressButton, renderApp} from '../../../testing/renderApp';

async function openDetails(type, count, fields) {
  const activities = Array.from({length: count}, () => buildActivity({type, ...fields}));
  await renderApp({path: 'activity/history', records: {activities}});
  await pressButton(/^Edit/);
}

const listRowNames = () =>
  screen
    .getAllByRole('button', {name: /^Edit/})
    .map((row) => row.props.accessibilityLabel)
    .sort();

test('a title and venue go to one of several presentations', async () => {
  await openDetails('presentation', 3);
  await fillField('Title', ' Oil removal ');
  await fillField('Venue', 'ASRS');
  await pressButton('Save');
  expect(listRowNames()).toEqual(['Edit 1 presentation, Oil removal · ASRS', 'Edit 2 presentations, Add a title']);
});

test('a laser type goes to the chosen number of lasers', async () => {
  await openDetails('laser', 5);
  await chooseOption('PRP');
  await fillField('Apply to how many', '3');
  await pressButton('Save');
  expect(listRowNames()).toEqual(['Edit 2 lasers, Add a laser type', 'Edit 3 lasers, PRP']);
});

test('a title can be removed', async () => {
  await openDetails('publication', 1, {title: 'Oil removal'});
  await fillField('Title', '');
  await pressButton('Save');
  expect(listRowNames()).toEqual(['Edit 1 publication, Add a title']);
});

test('the name of a row with an unsynced edit includes its sync state', async () => {
  const routes = {'POST /sync/push': () => new Promise(() => {})};
  await renderApp({path: 'activity/history', records: {activities: [buildActivity({type: 'laser'})]}, routes});
  await pressButton(/^Edit/);
  await chooseOption('PRP');
  await pressButton('Save');
  expect(listRowNames()).toEqual(['Edit 1 laser, PRP, Pending']);
});

test.each([
  ['an identifier', 'Case of MRN 4471902', /^De-identified data only\. .*4471902/],
  ['201 characters', 'x'.repeat(201), 'Use at most 200 characters.'],
])('a title with %s is refused', async (_description, title, expectedMessage) => {
  await openDetails('publication', 1);
  await fillField('Title', title);
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});
