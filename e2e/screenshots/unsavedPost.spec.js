const {fillField} = require('../support/actions');
const {captureWithText} = require('../support/captureFormStates');
const {test} = require('../support/fixtures');

test('the post editor after a reload', async ({openApp}) => {
  const page = await openApp({user: 'admin', path: 'admin/announcements/editor'});
  await fillField(page, 'Title', 'Grand rounds');
  await fillField(page, 'Text', 'Friday’s session moves to the main auditorium.');
  await captureWithText(page, 'Preview', 'post-editor-typed');
  await page.reload();
  await captureWithText(page, 'We kept your unsaved changes', 'post-editor-restored');
});
