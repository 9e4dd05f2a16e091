import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {buildCase} from '../../../testing/fixtures';
import {openLink} from '../../../testing/links';
import {fillField, pressButton, renderApp, runAndFlush} from '../../../testing/renderApp';

const SHEET_HEIGHT = 300;
const queryTitle = () => screen.queryByText('Your name');
const queryMountedTitle = () => screen.queryByText('Your name', {includeHiddenElements: true});

async function openNameSheet() {
  await renderApp({path: 'profile'});
  await pressButton(/Name/);
  fireEvent(queryTitle(), 'layout', {nativeEvent: {layout: {height: SHEET_HEIGHT}}});
}

function dragHandle({distance, durationMs}) {
  const title = queryTitle();
  return runAndFlush(() => {
    fireEvent(title, 'responderGrant', {nativeEvent: {pageY: 500, timestamp: 0}});
    fireEvent(title, 'responderRelease', {nativeEvent: {pageY: 500 + distance, timestamp: durationMs}});
  });
}

/** Presses Close without advancing the clock, so the exit transition has not ended. */
const startClosing = () => act(async () => fireEvent.press(screen.getByRole('button', {name: 'Close'})));

describe('screen readers', () => {
  test('the screen behind a sheet is hidden', async () => {
    await openNameSheet();
    expect(screen.queryByRole('button', {name: 'Change password'})).toBeNull();
  });

  test('the focus moves to the title', async () => {
    await openNameSheet();
    const [element, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
    expect([element.props.children, eventType]).toEqual(['Your name', 'focus']);
  });

  test('the screen is reachable as soon as the sheet closes', async () => {
    await openNameSheet();
    await startClosing();
    expect(screen.getByRole('button', {name: 'Change password'})).toBeOnTheScreen();
  });

  test('a closed sheet is hidden during its exit transition', async () => {
    await openNameSheet();
    await startClosing();
    expect(queryMountedTitle()).not.toBeVisible();
  });
});

describe('the exit transition', () => {
  test('the sheet unmounts when it ends', async () => {
    await openNameSheet();
    await pressButton('Close');
    expect(queryMountedTitle()).toBeNull();
  });

  test('Reduce Motion skips it', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
    await openNameSheet();
    await startClosing();
    expect(queryMountedTitle()).toBeNull();
  });
});

describe('dragging the handle', () => {
  test.each([
    ['a slow drag past a third of the height', {distance: 110, durationMs: 900}],
    ['a short flick', {distance: 40, durationMs: 50}],
  ])('%s closes the sheet', async (_description, drag) => {
    await openNameSheet();
    await dragHandle(drag);
    expect(queryTitle()).toBeNull();
  });

  test.each([
    ['a slow, short drag', {distance: 90, durationMs: 900}],
    ['an upward flick', {distance: -200, durationMs: 50}],
  ])('%s leaves the sheet open', async (_description, drag) => {
    await openNameSheet();
    await dragHandle(drag);
    expect(queryTitle()).toBeOnTheScreen();
  });

  test('a form with typed text asks first', async () => {
    await openNameSheet();
    await fillField('Full name', 'Maya Cho');
    await dragHandle({distance: 200, durationMs: 100});
    expect(screen.getByRole('heading', {name: 'Discard your changes?'})).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('a sheet does not stay above the screen that a link opens', async () => {
    await openNameSheet();
    await openLink('plana://app/log');
    expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual(['Log case']);
  });

  test('the sheet returns with its typed text after the linked screen closes', async () => {
    await openNameSheet();
    await fillField('Full name', 'Maya Cho');
    await openLink('plana://app/log');
    await pressButton('Close');
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Maya Cho');
  });

  test('a link to another case cancels the confirmation of a deletion', async () => {
    await renderApp({path: 'cases/case-1', records: {cases: [buildCase({id: 'case-1'}), buildCase({id: 'case-2'})]}});
    await pressButton('Delete case');
    await openLink('plana://app/cases/case-2');
    expect(screen.queryByRole('button', {name: 'Delete'})).toBeNull();
  });
});
