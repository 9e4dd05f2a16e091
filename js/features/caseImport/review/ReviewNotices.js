import {useMemo} from 'react';
import {Banner} from '../../../components/status/Banner';
import {listNewProcedures} from '../../../domain/caseImport/preview';
import {listPossibleBuckles} from '../../../domain/caseImport/rowEdits';
import {NOTE_FIELDS} from '../../../domain/caseImport/rowValidation';
import {formatCount} from '../../../domain/text/formatting';

const countNotices = ({ready, problems}) => ({
  invalidCodeCount: problems.filter(({errors}) => errors.patientCode).length,
  invalidNoteCount: problems.filter(({errors}) => NOTE_FIELDS.some((field) => errors[field])).length,
  possibleBuckleCount: listPossibleBuckles(ready).length,
  newProcedureCount: listNewProcedures(ready).length,
});

/** The notices that apply to many rows, each with the action that resolves it. */
export function ReviewNotices({listName, wizard: {preview, dropPatientCodes, dropInvalidNotes, openStep}}) {
  const {invalidCodeCount, invalidNoteCount, possibleBuckleCount, newProcedureCount} = useMemo(
    () => countNotices(preview),
    [preview],
  );
  return (
    <>
      {invalidCodeCount > 0 && (
        <Banner
          tone="warning"
          icon="shield-alert-outline"
          message={`${formatCount(invalidCodeCount, 'patient code')} can’t be saved. If that column holds record numbers, import without it.`}
          action={{label: 'Drop codes', onPress: dropPatientCodes}}
        />
      )}
      {invalidNoteCount > 0 && (
        <Banner
          tone="warning"
          icon="shield-alert-outline"
          message={`${formatCount(invalidNoteCount, 'row has', 'rows have')} a note that can’t be saved. You can drop only those notes.`}
          action={{label: 'Drop notes', onPress: dropInvalidNotes}}
        />
      )}
      {listName === 'ready' && possibleBuckleCount > 0 && (
        <Banner
          tone="warning"
          message={`CPT numbers don’t show buckles. Check ${formatCount(possibleBuckleCount, 'RD repair')}.`}
          action={{label: 'Mark buckles', onPress: () => openStep('buckles')}}
        />
      )}
      {listName === 'ready' && newProcedureCount > 0 && (
        <Banner message={`This adds ${formatCount(newProcedureCount, 'custom procedure')} to your list.`} />
      )}
    </>
  );
}
