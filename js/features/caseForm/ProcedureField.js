import {createSelector} from '@reduxjs/toolkit';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import {Pill} from '../../components/controls/Pill';
import {Field} from '../../components/forms/Field';
import {Row} from '../../components/layout/Layout';
import {listTopProcedures} from '../../domain/cases/suggestions';
import {selectToday} from '../../state/deviceSlice';
import {selectCases, selectProcedureLookup, selectProcedures} from '../../sync/recordSelectors';
import {useFormContext, useFormState} from './formHooks';

const selectTopProcedures = createSelector([selectCases, selectProcedures, selectToday], listTopProcedures);

const ProcedurePill = memo(({procedure}) => {
  const {changeValues} = useFormContext();
  const isSelected = useFormState(({values}) => values.procedureId === procedure.id);
  // Steps belong to the procedure that they were added to, and would give another one unearned credit.
  const selectProcedure = () => isSelected || changeValues({procedureId: procedure.id, stepKeys: []});
  return <Pill label={procedure.name} isSelected={isSelected} onPress={selectProcedure} />;
});

export function ProcedureField() {
  const {focusField} = useFormContext();
  const getProcedure = useSelector(selectProcedureLookup);
  const topIds = useSelector(selectTopProcedures, shallowEqual).map((procedure) => procedure.id);
  const additionalId = useFormState(({values: {procedureId}}) => (topIds.includes(procedureId) ? null : procedureId));
  return (
    <Field
      label="Procedure"
      action={{label: 'Search or type', icon: 'magnify', onPress: () => focusField('procedureId')}}>
      <Row wrap role="radiogroup" aria-label="Procedure" style={styles.pills}>
        {[...topIds, additionalId].filter(Boolean).map((id) => (
          <ProcedurePill key={id} procedure={getProcedure(id)} />
        ))}
      </Row>
    </Field>
  );
}

// With three lines of pills, the whole form still fits a typical phone.
const styles = StyleSheet.create({pills: {rowGap: 6}});
