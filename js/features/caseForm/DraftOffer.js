import {useDispatch, useSelector} from 'react-redux';
import {Thumbnail} from '../../components/content/Thumbnail';
import {IconButton} from '../../components/controls/Button';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {RowGroup} from '../../components/layout/Card';
import {ListRow} from '../../components/lists/ListRow';
import {useToast} from '../../components/status/Toast';
import {formatRelativeDate, joinDetails} from '../../domain/text/formatting';
import {selectToday} from '../../state/deviceSlice';
import {selectProcedureLookup} from '../../sync/recordSelectors';
import {removeDraft, saveDraft, selectDrafts} from './drafts';

/** Offers the latest draft. Resuming or discarding it reveals the one before. */
export function DraftOffer({onResume}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const today = useSelector(selectToday);
  const getProcedure = useSelector(selectProcedureLookup);
  const [draft, ...olderDrafts] = useSelector(selectDrafts);
  const [restoreDraft] = useAsyncAction((values) => dispatch(saveDraft(values)));
  const [discardDraft] = useAsyncAction(async () => {
    await dispatch(removeDraft(draft.values.id));
    showToast({message: 'Draft discarded', action: {label: 'Undo', onPress: () => restoreDraft(draft.values)}});
  });

  if (!draft) {
    return null;
  }
  const {procedureId, diagnosis, surgeryDate} = draft.values;
  return (
    <RowGroup>
      <ListRow
        leading={<Thumbnail icon="file-edit-outline" tone="warning" />}
        title={olderDrafts.length > 0 ? `Resume draft (1 of ${olderDrafts.length + 1})` : 'Resume draft'}
        subtitle={joinDetails(
          procedureId && getProcedure(procedureId).name,
          diagnosis,
          formatRelativeDate(surgeryDate, today),
        )}
        subtitleLineCount={1}
        action={<IconButton label="Discard draft" icon="trash-can-outline" color="textMuted" onPress={discardDraft} />}
        onPress={() => onResume(draft)}
      />
    </RowGroup>
  );
}
