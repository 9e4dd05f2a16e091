import {useState} from 'react';
import {CheckPillGroup} from '../../components/cases/CheckPill';
import {Button} from '../../components/controls/Button';
import {Field} from '../../components/forms/Field';
import {Sheet} from '../../components/sheets/Sheet';

/** Any number of `options`, which are `{value, label}`. `onSelect` receives their values when the sheet closes. */
export function MultipleChoiceSheet({title, hint, options, values: initialValues, onSelect, onDismiss}) {
  const [values, setValues] = useState(initialValues);

  function closeSheet() {
    onDismiss();
    if (values !== initialValues) {
      onSelect(options.map(({value}) => value).filter((value) => values.includes(value)));
    }
  }

  return (
    <Sheet title={title} footer={<Button label="Done" onPress={closeSheet} />} onDismiss={closeSheet}>
      <Field hint={hint}>
        <CheckPillGroup label={title} options={options} values={values} onChange={setValues} />
      </Field>
    </Sheet>
  );
}
