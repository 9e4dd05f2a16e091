import {useState} from 'react';
import {useController} from 'react-hook-form';
import {SelectBox} from '../../../components/controls/SelectBox';
import {buildNextKeyProps} from '../../../components/forms/AccountFields';
import {Field} from '../../../components/forms/Field';
import {useSubmitForm} from '../../../components/forms/useSubmitForm';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {formatTimeZone} from '../../../domain/calendar/timeZones';
import {ProgramNameField} from '../settings/ProgramNameField';
import {TimeZoneSheet} from '../settings/TimeZoneSheet';
import {DirectorFields} from './DirectorFields';

const getDeviceTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** A new program and its director. `children` come before the fields, and other props go to FormSheet. */
export function ProgramFormSheet({initialValues, onSubmit, onDismiss, children, ...props}) {
  const [isTimeZoneOpen, setIsTimeZoneOpen] = useState(false);
  const form = useSubmitForm({
    defaultValues: {name: '', timeZone: getDeviceTimeZone(), directorName: '', directorEmail: '', ...initialValues},
    async onSubmit(values) {
      await onSubmit(values);
      onDismiss();
    },
  });
  const {field: timeZone, fieldState} = useController({control: form.control, name: 'timeZone'});

  if (isTimeZoneOpen) {
    return (
      <TimeZoneSheet value={timeZone.value} onSelect={timeZone.onChange} onDismiss={() => setIsTimeZoneOpen(false)} />
    );
  }
  return (
    <FormSheet form={form} onDismiss={onDismiss} {...props}>
      {children}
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
