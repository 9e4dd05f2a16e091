import {useState} from 'react';
import {useSelector} from 'react-redux';
import {CheckPillGroup} from '../../components/cases/CheckPill';
import {Button} from '../../components/controls/Button';
import {Field} from '../../components/forms/Field';
import {Sheet} from '../../components/sheets/Sheet';
import {listStepSections} from '../../domain/cases/stepSuggestions';
import {sortStepKeys, STEP_LABELS} from '../../domain/operations/steps';
import {selectProcedureLookup} from '../../sync/recordSelectors';
import {CreditText} from '../procedures/CreditText';

/** Every step that can be added to the form's procedure. Each tap changes the form at once. */
export function StepsSheet({values: {procedureId, stepKeys, role}, onChange, onDismiss}) {
  const procedure = useSelector(selectProcedureLookup)(procedureId);
  const [sections] = useState(() => listStepSections(procedure, stepKeys));
  const footer = (
    <>
      <CreditText procedure={procedure} stepKeys={stepKeys} caseRole={role} align="center" />
      <Button label="Done" onPress={onDismiss} />
    </>
  );
  return (
    <Sheet isTall title="All steps" footer={footer} onDismiss={onDismiss}>
      {sections.map(({title, keys}) => (
        <Field key={title} label={title}>
          <CheckPillGroup
            label={title}
            options={keys.map((key) => ({value: key, label: STEP_LABELS[key]}))}
            values={stepKeys}
            onChange={(nextKeys) => onChange({stepKeys: sortStepKeys(nextKeys)})}
          />
        </Field>
      ))}
    </Sheet>
  );
}
