import {screen} from '@testing-library/react-native';
import {CATALOG} from '../../../../testing/fixtures';
import {renderProgram} from '../../../../testing/programFixtures';
import {fillField, pressButton, pressRole} from '../../../../testing/renderApp';

const ROP = {key: 'program-rop', label: 'ROP', minimum: 5, role: 'any', procedureIds: ['ROP laser'], stepKeys: []};
const OPTIONS = {isConfirmed: true, items: [{...CATALOG.requirements[0], isTracked: true}], programItems: [ROP]};

const renderRequirements = () =>
  renderProgram('program/requirements', {
    mutationRoute: 'PUT /program/requirements',
    routes: {'GET /program/requirements': () => OPTIONS},
  });

async function startRequirement(name) {
  const app = await renderRequirements();
  await pressButton('Add a requirement');
  await fillField('Name', name);
  return app;
}

async function saveWithOption(groupName, optionName) {
  await pressButton(groupName);
  await pressRole('checkbox', optionName);
  await pressButton('Done');
  await pressButton('Save targets');
}

test('a new requirement is saved after the existing ones', async () => {
  const {listBodies} = await startRequirement('Trauma');
  await saveWithOption('Other', 'Open globe repair');
  expect(listBodies()[0].programItems).toMatchObject([
    ROP,
    {label: 'Trauma', minimum: 10, role: 'primary', procedureIds: ['Open globe repair'], stepKeys: []},
  ]);
});

test('choosing a step also chooses the procedure that always includes it', async () => {
  const {listBodies} = await startRequirement('ILM peels');
  await saveWithOption('Steps', 'ILM peel');
  expect(listBodies()[0].programItems[1]).toMatchObject({procedureIds: ['PPV + ILM peel'], stepKeys: ['ilm_peel']});
});

test.each([
  [' ', 'Enter a name.'],
  ['rop ', 'Another requirement has this name.'],
  ['x'.repeat(41), 'Use at most 40 characters.'],
  ['Trauma', 'Choose a procedure or a step.'],
])('with the name "%s" and nothing chosen, the sheet says "%s"', async (name, expected) => {
  await startRequirement(name);
  await pressButton('Done');
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a removed requirement is not sent', async () => {
  const {listBodies} = await renderRequirements();
  await pressButton(/^ROP/);
  await pressButton('Remove requirement');
  await pressButton('Save targets');
  expect(listBodies()[0].programItems).toEqual([]);
});
