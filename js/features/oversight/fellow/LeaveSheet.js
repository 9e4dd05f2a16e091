import {useController} from 'react-hook-form';
import {Text} from '../../../components/content/Text';
import {DateField} from '../../../components/forms/DateField';
import {useSubmitForm} from '../../../components/forms/useSubmitForm';
import {useApiMutation} from '../../../components/hooks/useApiMutation';
import {Columns} from '../../../components/layout/Layout';
import {FormSheet} from '../../../components/sheets/FormSheet';

const DATE_RULES = {required: 'Choose a date.'};

function LeaveDateField({control, name, ...props}) {
  const {field, fieldState} = useController({control, name, rules: DATE_RULES});
  return <DateField {...props} value={field.value} error={fieldState.error?.message} onChange={field.onChange} />;
}

/** Changes the dates of `leave`, or records a new leave if there is none. */
export function LeaveSheet({fellow: {id: fellowId, name, fellowship}, leave, onDismiss}) {
  const createLeave = useApiMutation('POST', '/oversight/fellows/{fellowId}/leaves');
  const updateLeave = useApiMutation('PUT', '/oversight/fellows/{fellowId}/leaves/{leaveId}');

  async function saveLeave(body) {
    await (leave
      ? updateLeave({path: {fellowId, leaveId: leave.id}, body}, 'Leave updated')
      : createLeave({path: {fellowId}, body}, 'Leave recorded'));
    onDismiss();
  }

  const form = useSubmitForm({
    defaultValues: {start: leave?.start ?? null, end: leave?.end ?? null},
    onSubmit: saveLeave,
  });
  const fieldProps = {control: form.control, maximumDate: fellowship.end};
  return (
    <FormSheet title={leave ? 'Edit leave' : 'Record leave'} submitLabel="Save" form={form} onDismiss={onDismiss}>
      <Text color="textMuted">{name} will see these dates. You can change them later.</Text>
      <Columns>
        <LeaveDateField {...fieldProps} name="start" label="First day" minimumDate={fellowship.start} />
        <LeaveDateField
          {...fieldProps}
          name="end"
          label="Last day"
          minimumDate={form.watch('start') ?? fellowship.start}
        />
      </Columns>
    </FormSheet>
  );
}
