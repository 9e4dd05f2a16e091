import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Thumbnail} from '../../components/content/Thumbnail';
import {Button, IconButton} from '../../components/controls/Button';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {useUndoToast} from '../../components/hooks/useUndoToast';
import {RowGroup} from '../../components/layout/Card';
import {ListRow} from '../../components/lists/ListRow';
import {clearArchivedLocation} from '../../domain/cases/suggestions';
import {formatCount, formatRelativeDate, joinDetails} from '../../domain/text/formatting';
import {selectToday} from '../../state/deviceSlice';
import {selectProcedureLookup} from '../../sync/recordSelectors';
import {selectOwnLocations} from './defaultValues';
import {removeDraft, saveDraft, selectDrafts} from './drafts';
import {useFormContext, useFormState} from './formHooks';

function DraftRow({values}) {
  const {updateState} = useFormContext();
  const locations = useSelector(selectOwnLocations);
  const dispatch = useDispatch();
  const showUndoToast = useUndoToast();
  const today = useSelector(selectToday);
  const getProcedure = useSelector(selectProcedureLookup);
  const [discardDraft] = useAsyncAction(async () => {
    await dispatch(removeDraft(values.id));
    showUndoToast('Draft discarded', saveDraft(values));
  });
  const {procedureId, diagnosis, surgeryDate} = values;
  return (
    <ListRow
      leading={<Thumbnail icon="file-edit-outline" tone="warning" />}
      title="Resume draft"
      subtitle={joinDetails(
        procedureId && getProcedure(procedureId).name,
        diagnosis,
        formatRelativeDate(surgeryDate, today),
      )}
      subtitleLineCount={2}
      action={<IconButton label="Discard draft" icon="trash-can-outline" color="textMuted" onPress={discardDraft} />}
      onPress={() => updateState({changes: clearArchivedLocation(values, locations)})}
    />
  );
}

function DraftList() {
  const drafts = useSelector(selectDrafts);
  const [isExpanded, setIsExpanded] = useState(false);
  if (drafts.length === 0) {
    return null;
  }
  const listedDrafts = isExpanded ? drafts : drafts.slice(0, 1);
  return (
    <RowGroup>
      {listedDrafts.map(({values}) => (
        <DraftRow key={values.id} values={values} />
      ))}
      {listedDrafts.length < drafts.length && (
        <Button
          label={`Show ${formatCount(drafts.length - 1, 'older draft')}`}
          variant="text"
          trailingIcon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}

/** Until the form has a draft of its own, offers the latest one, and the older ones on request. */
export function DraftOffer() {
  const hasDraft = useFormState(({changes}) => changes !== null);
  return !hasDraft && <DraftList />;
}
