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

const selectTopProcedures = createSelector([selectCases, selectProcedures, selectToday], listTopProcedures);

// Steps belong to the procedure that they were added to, and would give another one unearned credit.
const ProcedurePill = memo(({procedure, isSelected, onChange}) => (
  <Pill
    label={procedure.name}
    isSelected={isSelected}
    onPress={() => isSelected || onChange({procedureId: procedure.id, stepKeys: []})}
  />
));

export const ProcedureField = memo(({procedureId, onChange, onFocusField}) => {
  const getProcedure = useSelector(selectProcedureLookup);
  const topProcedureIds = useSelector(selectTopProcedures, shallowEqual).map((procedure) => procedure.id);
  const procedureIds = new Set([...topProcedureIds, procedureId].filter(Boolean));
  return (
    <Field
      label="Procedure"
      action={{label: 'Search or type', icon: 'magnify', onPress: () => onFocusField('procedureId')}}>
      <Row wrap role="radiogroup" aria-label="Procedure" style={styles.pills}>
        {Array.from(procedureIds, (id) => (
          <ProcedurePill key={id} procedure={getProcedure(id)} isSelected={id === procedureId} onChange={onChange} />
        ))}
      </Row>
    </Field>
  );
});

// With three lines of pills, the whole form still fits a typical phone.
const styles = StyleSheet.create({pills: {rowGap: 6}});
