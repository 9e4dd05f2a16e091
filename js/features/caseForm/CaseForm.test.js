import {fireEvent, screen} from '@testing-library/react-native';
import {completeForm, renderWithOneCase} from '../../../testing/logbook';
import {chooseOption, fillField, pressButton, pressRole, runAndFlush} from '../../../testing/renderApp';

async function saveCase({syncStore}) {
  await pressButton('Save');
  return syncStore.listRecords('cases')[1];
}

describe('steps', () => {
  test('no step is offered before a procedure is chosen', async () => {
    await renderWithOneCase();
    expect(screen.queryByRole('button', {name: 'All steps'})).toBeNull();
  });

  test('the fellow’s usual step is offered first, unselected', async () => {
    await renderWithOneCase({stepKeys: ['pfo']});
    await chooseOption('PPV for RD');
    expect(screen.getAllByRole('checkbox', {checked: false})[0]).toHaveAccessibleName('PFO');
  });

  test('steps from the line and from All steps are saved', async () => {
    const app = await renderWithOneCase();
    await completeForm();
    await pressRole('checkbox', 'SF6');
    await pressButton('All steps');
    await pressRole('checkbox', 'Lensectomy');
    await pressButton('Done');
    expect((await saveCase(app)).stepKeys).toEqual(['lensectomy', 'sf6']);
  });

  test('another procedure starts without steps', async () => {
    await renderWithOneCase();
    await completeForm();
    await pressRole('checkbox', 'SF6');
    await chooseOption('PPV for RD');
    expect(screen.queryAllByRole('checkbox', {checked: true})).toEqual([]);
  });
});

describe('eye, complications and note', () => {
  async function openDetails() {
    const app = await renderWithOneCase();
    await completeForm();
    await pressButton('Eye, complications, note');
    return app;
  }

  test('they are saved with the case', async () => {
    const app = await openDetails();
    await chooseOption('Left eye');
    await pressRole('checkbox', 'Lens touch');
    await fillField('Private note', 'Switch hands sooner');
    await pressButton('Done');
    expect(await saveCase(app)).toMatchObject({
      eye: 'left',
      complicationKeys: ['lens_touch'],
      privateNote: 'Switch hands sooner',
    });
  });

  test('a second tap clears the eye', async () => {
    await openDetails();
    await chooseOption('Left eye');
    await chooseOption('Left eye');
    expect(screen.getByRole('radio', {name: 'Left eye'})).not.toBeChecked();
  });

  test('Save reopens a note that is too long, with its whole text', async () => {
    await openDetails();
    await fillField('Private note', 'a'.repeat(281));
    await pressButton('Done');
    await pressButton('Save');
    expect(screen.getByText('281 / 280')).toBeOnTheScreen();
  });
});

describe('the attending', () => {
  async function submitName(name) {
    await renderWithOneCase({attendingName: 'Ruth Stein'});
    await pressButton(/^Attending:/);
    await fillField('Attending name', name);
    await runAndFlush(() => fireEvent(screen.getByLabelText('Attending name'), 'submitEditing'));
  }

  test('Done chooses the only match of a partial name', async () => {
    await submitName('mun');
    expect(screen.getByRole('button', {name: 'Attending: Luis Muñoz'})).toBeOnTheScreen();
  });

  test('the form offers the faculty name for a misspelling', async () => {
    await submitName('Dr. Munzo');
    expect(screen.getByText('Did you mean Luis Muñoz?')).toBeOnTheScreen();
  });

  test('one tap accepts the offered name', async () => {
    await submitName('Dr. Munzo');
    await pressButton('Use this name');
    expect(screen.getByRole('button', {name: 'Attending: Luis Muñoz'})).toBeOnTheScreen();
  });

  test.each([
    ['Stein MRN 4471', 'De-identified data only. Remove “MRN 4471”.'],
    ['x'.repeat(81), 'Use at most 80 characters.'],
  ])('the name "%s" is refused', async (name, expected) => {
    await submitName(name);
    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });
});

test('a diagnosis that is too long shows an error', async () => {
  await renderWithOneCase();
  await fillField('Diagnosis', 'x'.repeat(81));
  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 80 characters.');
});

describe('the date', () => {
  test('a day five months ago takes three taps', async () => {
    await renderWithOneCase();
    await pressButton(/^Date:/);
    await chooseOption('August 2026');
    await chooseOption('Monday, August 3');
    expect(screen.getByRole('button', {name: 'Date: Mon, Aug 3, 2026'})).toBeOnTheScreen();
  });

  test('tomorrow cannot be chosen', async () => {
    await renderWithOneCase();
    await pressButton(/^Date:/);
    expect(screen.getByRole('radio', {name: 'Friday, January 15'})).toBeDisabled();
  });
});
