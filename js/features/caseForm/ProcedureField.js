import {createSelector} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';
import {PillGroup} from '../../components/controls/Pill';
import {Field} from '../../components/forms/Field';
import {listTopProcedures} from '../../domain/cases/suggestions';
import {selectToday} from '../../state/deviceSlice';
import {selectCases, selectProcedureLookup, selectProcedures} from '../../sync/recordSelectors';

const selectTopProcedures = createSelector([selectCases, selectProcedures, selectToday], listTopProcedures);

export function ProcedureField({values, setField, focusField}) {
  const getProcedure = useSelector(selectProcedureLookup);
  const topProcedureIds = useSelector(selectTopProcedures).map((procedure) => procedure.id);
  const procedureIds = new Set([...topProcedureIds, values.procedureId].filter(Boolean));
  return (
    <Field
      label="Procedure"
      action={{label: 'All procedures', icon: 'magnify', onPress: () => focusField('procedureId')}}>
      <PillGroup
        label="Procedure"
        options={Array.from(procedureIds, (id) => ({value: id, label: getProcedure(id).name}))}
        value={values.procedureId}
        onChange={(id) => setField('procedureId', id)}
      />
    </Field>
  );
}
