/** Matches an accessible name that is `name`, or that is a row's title `name` followed by its subtitle. */
function matchName(name) {
  return name instanceof RegExp ? name : new RegExp(`^${name.replace(/[$()*+./?[\\\]^{|}]/g, '\\$&')}(, |$)`);
}

// Inactive screens stay in the DOM, so controls are located by role, which skips hidden elements.
const getButton = (page, name) => page.getByRole('button', {name: matchName(name)});
const pressButton = (page, name) => getButton(page, name).click();
const chooseOption = (page, name) => page.getByRole('radio', {name: matchName(name)}).click();
const toggleCheckbox = (page, name) => page.getByRole('checkbox', {name, exact: true}).click();
const getTab = (page, name) => page.getByRole('tab', {name, exact: true});
const openTab = (page, name) => getTab(page, name).click();
const fillField = (page, name, text) => page.getByRole('textbox', {name, exact: true}).fill(text);

/** Locates `text` on the active screen. */
const getText = (page, text) => page.getByRole('main').getByText(text, {exact: true});

/** Fills an empty Log case form. */
async function fillCaseForm(page, {diagnosis = 'Mac-off RRD', attendingName = 'Dr. Ada Okafor'} = {}) {
  await chooseOption(page, 'PPV for RD');
  await fillField(page, 'Diagnosis', diagnosis);
  await chooseOption(page, 'Primary');
  await pressButton(page, /^Location:/);
  await chooseOption(page, 'Other location');
  await pressButton(page, /^Attending:/);
  await fillField(page, 'Attending name', attendingName);
  // Enter would replace the spelling with the name of the attending whom it matches.
  const exactOption = page.getByRole('radio', {name: attendingName, exact: true});
  await getButton(page, `Use “${attendingName}”`).or(exactOption).click();
}

module.exports = {
  chooseOption,
  fillCaseForm,
  fillField,
  getButton,
  getTab,
  getText,
  openTab,
  pressButton,
  toggleCheckbox,
};
