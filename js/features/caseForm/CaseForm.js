import {useCallback, useMemo, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {useSelector} from 'react-redux';
import {Text} from '../../components/content/Text';
import {useBackgroundValue} from '../../components/hooks/useBackgroundValue';
import {Screen} from '../../components/layout/Screen';
import {listEmptyFields, validateCase} from '../../domain/cases/caseValidation';
import {DEIDENTIFICATION_MESSAGE} from '../../domain/text/deidentification';
import {selectToday} from '../../state/deviceSlice';
import {selectProgramFellowship} from '../../sync/accountSelectors';
import {DiagnosisField} from './DiagnosisField';
import {FeedbackRequestFields} from './FeedbackRequestFields';
import {FieldFocusContext} from './FieldFrame';
import {FieldRows} from './FieldRows';
import {FieldSheet} from './FieldSheet';
import {FormFooter} from './FormFooter';
import {ProcedureField} from './ProcedureField';
import {RoleField} from './RoleField';
import {StepsField} from './StepsField';

const TEXT_INPUT_FIELDS = ['diagnosis', 'patientCode', 'note'];

const DEIDENTIFICATION_NOTICE = (
  <Text variant="caption" color="textMuted" align="center">
    {DEIDENTIFICATION_MESSAGE}
  </Text>
);

/**
 * The controlled form of Log case and Edit case. `onChange` receives only the changed values, and must keep its
 * identity, so that a change renders only its own field. `onSave` is called only while `values` are valid.
 * `children` follow the fields.
 */
export function CaseForm({
  title,
  actions,
  notices,
  programId,
  values,
  acceptedValues,
  isRoleCarriedOver,
  canRequestFeedback,
  onChange,
  onSave,
  children,
}) {
  const fellowship = useSelector((state) => selectProgramFellowship(state, programId));
  const today = useSelector(selectToday);
  const scrollRef = useRef(null);
  // `{field}` names the field whose sheet is open, or that Next or Save has led to. Each request is a new object.
  const [focusRequest, setFocusRequest] = useState(null);
  const focusField = useCallback((field) => {
    setFocusRequest({field});
    if (!TEXT_INPUT_FIELDS.includes(field)) {
      Keyboard.dismiss();
    }
  }, []);
  const fieldFocus = useMemo(() => ({scrollRef, focusRequest}), [focusRequest]);

  const emptyFields = listEmptyFields(values);
  // Next leads to the empty fields, so only a field with a value shows an error.
  const allErrors = validateCase(values, {fellowship, today, acceptedValues});
  const errors = Object.fromEntries(Object.entries(allErrors).filter(([field]) => !emptyFields.includes(field)));

  const {procedureId, stepKeys, diagnosis, role} = values;
  // The suggestions render in the background, so that the tap on a procedure is answered first.
  const suggestedProcedureId = useBackgroundValue(procedureId);
  const footer = (
    <FormFooter
      emptyField={emptyFields[0]}
      invalidField={Object.keys(errors)[0]}
      onFocusField={focusField}
      onSave={onSave}
    />
  );

  return (
    <FieldFocusContext value={fieldFocus}>
      <Screen isModal title={title} actions={actions} footer={footer} scrollRef={scrollRef}>
        {notices}
        <ProcedureField procedureId={procedureId} onChange={onChange} onFocusField={focusField} />
        {procedureId && (
          <StepsField procedureId={procedureId} stepKeys={stepKeys} onChange={onChange} onFocusField={focusField} />
        )}
        <DiagnosisField
          procedureId={suggestedProcedureId}
          diagnosis={diagnosis}
          error={errors.diagnosis}
          onChange={onChange}
        />
        <RoleField
          role={role}
          isActive={focusRequest?.field === 'role'}
          isCarriedOver={isRoleCarriedOver}
          onChange={onChange}
        />
        <FieldRows
          programId={programId}
          values={values}
          errors={errors}
          onChange={onChange}
          onFocusField={focusField}
        />
        {canRequestFeedback && (
          <FeedbackRequestFields
            attendingName={values.attendingName}
            isRequested={values.isFeedbackRequested}
            note={values.note}
            error={errors.note}
            onChange={onChange}
          />
        )}
        {children}
        {DEIDENTIFICATION_NOTICE}
        {focusRequest && (
          <FieldSheet
            field={focusRequest.field}
            programId={programId}
            values={values}
            errors={errors}
            onChange={onChange}
            onDismiss={() => setFocusRequest(null)}
          />
        )}
      </Screen>
    </FieldFocusContext>
  );
}
