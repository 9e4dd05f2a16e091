import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {Field} from '../../components/Field';
import {PillGroup} from '../../components/Pill';
import {Sheet} from '../../components/Sheet';
import {TextField} from '../../components/TextField';
import {toNewProcedureOption} from '../../domain/caseImport/procedureMatching';
import {CATEGORY_LABELS, listOptions} from '../../domain/labels';
import {validateProcedureName} from '../../domain/procedures';
import {selectProcedures} from '../../sync/recordSelectors';

/** Describes a custom procedure that is saved only when the import is confirmed. */
export function NewProcedureSheet({initialName, onSelect, onDismiss}) {
  const [name, setName] = useState(initialName);
  const [category, setCategory] = useState(null);
  const nameError = validateProcedureName(name, useSelector(selectProcedures));
  const footer = (
    <Button
      label="Use this procedure"
      isDisabled={Boolean(nameError) || category === null}
      onPress={() => onSelect(toNewProcedureOption({name: name.trim(), category}))}
    />
  );
  return (
    <Sheet title="Custom procedure" footer={footer} onDismiss={onDismiss}>
      <TextField label="Name" value={name} error={nameError} autoCorrect={false} onChangeText={setName} />
      <Field label="Category" hint="The category decides which requirement it counts toward.">
        <PillGroup label="Category" options={listOptions(CATEGORY_LABELS)} value={category} onChange={setCategory} />
      </Field>
    </Sheet>
  );
}
