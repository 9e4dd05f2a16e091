import {memo} from 'react';
import {Text} from '../../components/content/Text';
import {Screen} from '../../components/layout/Screen';
import {DEIDENTIFICATION_MESSAGE} from '../../domain/text/deidentification';
import {DiagnosisField} from './DiagnosisField';
import {FeedbackRequestFields} from './FeedbackRequestFields';
import {FieldRows} from './FieldRows';
import {FieldSheet} from './FieldSheet';
import {FormFooter} from './FormFooter';
import {useFormContext} from './formHooks';
import {ProcedureField} from './ProcedureField';
import {RoleField} from './RoleField';
import {StepsField} from './StepsField';

/** The screen of Log case and Edit case, for the form in FormContext. It calls `onSave` only while that is valid. */
export const CaseForm = memo(({title, actions, notices, onSave}) => {
  const {scrollRef} = useFormContext();
  return (
    <Screen isModal title={title} actions={actions} footer={<FormFooter onSave={onSave} />} scrollRef={scrollRef}>
      {notices}
      <ProcedureField />
      <StepsField />
      <DiagnosisField />
      <RoleField />
      <FieldRows />
      <FeedbackRequestFields />
      <Text variant="caption" color="textMuted" align="center">
        {DEIDENTIFICATION_MESSAGE}
      </Text>
      <FieldSheet />
    </Screen>
  );
});
