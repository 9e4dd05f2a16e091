import {ProcedureSheet} from '../procedures/ProcedureSheet';
import {DetailsSheet} from './DetailsSheet';
import {FieldPicker} from './FieldPicker';
import {StepsSheet} from './StepsSheet';

/** Renders the sheet in which a CaseForm edits `field`, if that field has one. */
export function FieldSheet({field, programId, values, errors, onChange, onDismiss}) {
  function selectOperation({procedureId, stepKeys, eye}) {
    const keepsSteps = procedureId === values.procedureId && stepKeys.length === 0;
    onChange({procedureId, stepKeys: keepsSteps ? values.stepKeys : stepKeys, eye: eye ?? values.eye});
  }

  switch (field) {
    case 'procedureId':
      return (
        <ProcedureSheet
          value={values.procedureId}
          diagnosis={values.diagnosis}
          caseRole={values.role}
          onSelect={selectOperation}
          onDismiss={onDismiss}
        />
      );
    case 'stepKeys':
      return <StepsSheet values={values} onChange={onChange} onDismiss={onDismiss} />;
    case 'privateNote':
      return <DetailsSheet values={values} error={errors.privateNote} onChange={onChange} onDismiss={onDismiss} />;
    default:
      return (
        <FieldPicker
          field={field}
          programId={programId}
          value={values[field]}
          onSelect={(value) => onChange({[field]: value})}
          onDismiss={onDismiss}
        />
      );
  }
}
