import {ProcedureSheet} from '../procedures/ProcedureSheet';
import {DetailsSheet} from './DetailsSheet';
import {FieldPicker} from './FieldPicker';
import {useFormContext, useFormState} from './formHooks';
import {StepsSheet} from './StepsSheet';

function RequestedSheet({field}) {
  const {changeValues, updateState} = useFormContext();
  const {programId, values, errors} = useFormState((state) => state);
  const dismissSheet = () => updateState({focusRequest: null});

  function selectOperation({procedureId, stepKeys, eye}) {
    const keepsSteps = procedureId === values.procedureId && stepKeys.length === 0;
    changeValues({procedureId, stepKeys: keepsSteps ? values.stepKeys : stepKeys, eye: eye ?? values.eye});
  }

  switch (field) {
    case 'procedureId':
      return (
        <ProcedureSheet
          value={values.procedureId}
          diagnosis={values.diagnosis}
          caseRole={values.role}
          onSelect={selectOperation}
          onDismiss={dismissSheet}
        />
      );
    case 'stepKeys':
      return <StepsSheet values={values} onChange={changeValues} onDismiss={dismissSheet} />;
    case 'privateNote':
      return (
        <DetailsSheet values={values} error={errors.privateNote} onChange={changeValues} onDismiss={dismissSheet} />
      );
    default:
      return (
        <FieldPicker
          field={field}
          programId={programId}
          value={values[field]}
          onSelect={(value) => changeValues({[field]: value})}
          onDismiss={dismissSheet}
        />
      );
  }
}

/** Renders the sheet in which a CaseForm edits its focused field, if that field has one. */
export function FieldSheet() {
  const field = useFormState(({focusRequest}) => focusRequest?.field);
  return field && <RequestedSheet field={field} />;
}
