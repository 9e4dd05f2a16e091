import {Banner} from '../../components/Banner';
import {FormSheet} from '../../components/FormSheet';

/** A FormSheet that keeps the `preview` of a change visible above its submit button. */
export function ChangeSheet({form, preview, ...props}) {
  const notice = Boolean(preview) && !form.submitError && <Banner icon="swap-horizontal" message={preview} />;
  return <FormSheet form={form} notice={notice} {...props} />;
}
