import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useApiMutation} from '../../api/hooks';
import {Field} from '../../components/Field';
import {FormSheet} from '../../components/FormSheet';
import {SelectBox} from '../../components/SelectBox';
import {useToast} from '../../components/Toast';
import {useSubmitForm} from '../../components/useSubmitForm';
import {formatTimeZone} from '../../domain/timeZones';
import {buildNextKeyProps} from '../account/AccountFields';
import {ProgramNameField} from '../program/ProgramNameField';
import {TimeZoneSheet} from '../program/TimeZoneSheet';
import {DirectorFields} from './DirectorFields';

const getDeviceTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

export function NewProgramSheet({onDismiss}) {
  const showToast = useToast();
  const [createProgram] = useApiMutation('POST', '/admin/programs');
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
