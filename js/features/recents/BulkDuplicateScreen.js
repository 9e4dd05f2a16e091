import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {CaseRow} from '../../components/cases/CaseRow';
import {Button} from '../../components/controls/Button';
import {Stepper} from '../../components/controls/Stepper';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {RowGroup} from '../../components/layout/Card';
import {Stack} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {Banner} from '../../components/status/Banner';
import {useToast} from '../../components/status/Toast';
import {MAX_COPY_COUNT, validateCopies, validateOriginal} from '../../domain/cases/bulkDuplicate';
import {getRepeatedFields} from '../../domain/cases/caseFields';
import {getDateBounds} from '../../domain/cases/caseValidation';
import {formatCount} from '../../domain/text/formatting';
import {selectToday} from '../../state/deviceSlice';
import {useServices} from '../../state/services';
import {selectFellowship} from '../../sync/accountSelectors';
import {selectCase, selectProcedureLookup} from '../../sync/recordSelectors';
import {createCases} from '../caseForm/caseActions';
import {FellowshipDatesBanner} from '../caseForm/FellowshipDatesBanner';
import {MissingCaseScreen} from '../syncStatus/MissingCaseScreen';
import {CopyFields} from './CopyFields';

function BulkDuplicateForm({navigation, record}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const {haptics} = useServices();
  const today = useSelector(selectToday);
  const fellowship = useSelector(selectFellowship);
  const getProcedure = useSelector(selectProcedureLookup);
  const dateBounds = getDateBounds(fellowship, today);
  // All ten rows exist from the start, so lowering the count and raising it again keeps what was typed.
  const [initialRows] = useState(() =>
    Array.from({length: MAX_COPY_COUNT}, () => ({
      id: createUuid(),
      surgeryDate: dateBounds.maximumDate,
      patientCode: '',
    })),
  );
  const [rows, setRows] = useState(initialRows);
  const [copyCount, setCopyCount] = useState(1);
  const {discardSheet, leaveScreen} = useDiscardGuard(rows !== initialRows, 'No copies will be saved.');
  const copies = rows.slice(0, copyCount);
  const errors = validateCopies(copies, fellowship, today);
  const originalError = validateOriginal(record);
  const countLabel = formatCount(copyCount, 'copy', 'copies');

  const [saveCopies, isSaving] = useAsyncAction(async () => {
    const invalidIndex = errors.findIndex((error) => error.surgeryDate || error.patientCode);
    if (invalidIndex >= 0) {
      haptics.playEffect('error');
      showToast({message: `Check copy ${invalidIndex + 1}. Nothing has been saved yet.`, isError: true});
      return;
    }
    await dispatch(createCases(copies.map((copy) => ({...getRepeatedFields(record), ...copy}))));
    haptics.playEffect('success');
    showToast({message: `${countLabel} saved`});
    leaveScreen(navigation.goBack);
  });

  const footer = (
    <Stack fill>
      <Button
        label={`Save ${countLabel}`}
        isDisabled={Boolean(originalError)}
        isLoading={isSaving}
        onPress={saveCopies}
      />
    </Stack>
  );
  return (
    <Screen isModal title="Bulk duplicate" footer={footer}>
      <FellowshipDatesBanner />
      {originalError && <Banner tone="error" message={`Edit this case before you copy it. ${originalError}`} />}
      <RowGroup>
        <CaseRow record={record} procedure={getProcedure(record.procedureId)} />
      </RowGroup>
      <Stepper label="Copies" value={copyCount} maximum={MAX_COPY_COUNT} onChange={setCopyCount} />
      {copies.map((copy, index) => (
        <CopyFields
          key={copy.id}
          title={`Copy ${index + 1}`}
          copy={copy}
          errors={errors[index]}
          dateBounds={dateBounds}
          onChange={(changed) => setRows(rows.map((row) => (row.id === changed.id ? changed : row)))}
        />
      ))}
      {discardSheet}
    </Screen>
  );
}

export function BulkDuplicateScreen({navigation, route}) {
  const record = useSelector((state) => selectCase(state, route.params.caseId));
  return record ? <BulkDuplicateForm navigation={navigation} record={record} /> : <MissingCaseScreen />;
}
