import {useState} from 'react';
import {useController} from 'react-hook-form';
import {SelectBox} from '../../components/controls/SelectBox';
import {buildNextKeyProps} from '../../components/forms/AccountFields';
import {Field} from '../../components/forms/Field';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {FormSheet} from '../../components/sheets/FormSheet';
import {useToast} from '../../components/status/Toast';
import {formatTimeZone} from '../../domain/calendar/timeZones';
import {ProgramNameField} from '../program/settings/ProgramNameField';
import {TimeZoneSheet} from '../program/settings/TimeZoneSheet';
import {DirectorFields} from './DirectorFields';

const getDeviceTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

export function NewProgramSheet({onDismiss}) {
  const showToast = useToast();
  const createProgram = useApiMutation('POST', '/admin/programs');
  const [isTimeZoneOpen, setIsTimeZoneOpen] = useState(false);
  const form = useSubmitForm({
    defaultValues: {name: '', timeZone: getDeviceTimeZone(), directorName: '', directorEmail: ''},
    async onSubmit(body) {
      await createProgram({body});
      onDismiss();
      showToast({message: 'Program created, and its director invited'});
    },
  });
  const {field: timeZone, fieldState} = useController({control: form.control, name: 'timeZone'});

  if (isTimeZoneOpen) {
    return (
      <TimeZoneSheet value={timeZone.value} onSelect={timeZone.onChange} onDismiss={() => setIsTimeZoneOpen(false)} />
    );
  }
  return (
    <FormSheet title="New program" form={form} submitLabel="Create and invite" onDismiss={onDismiss}>
      <ProgramNameField
        control={form.control}
        label="Program name"
        {...buildNextKeyProps(() => form.setFocus('directorName'))}
      />
      <Field label="Time zone" error={fieldState.error?.message}>
        <SelectBox
          label="Time zone"
          value={formatTimeZone(timeZone.value)}
          hasError={fieldState.invalid}
          onPress={() => setIsTimeZoneOpen(true)}
        />
      </Field>
      <DirectorFields form={form} />
    </FormSheet>
  );
}
