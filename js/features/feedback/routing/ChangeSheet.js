import {FormSheet} from '../../../components/sheets/FormSheet';
import {Banner} from '../../../components/status/Banner';

/** A FormSheet that keeps the `preview` of a change visible above its submit button. */
export function ChangeSheet({form, preview, ...props}) {
  const notice = Boolean(preview) && !form.submitError && <Banner icon="swap-horizontal" message={preview} />;
  return <FormSheet form={form} notice={notice} {...props} />;
}
