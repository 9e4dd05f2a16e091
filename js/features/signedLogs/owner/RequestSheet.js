import {useDispatch, useSelector} from 'react-redux';
import {Text} from '../../../components/content/Text';
import {useSubmitForm} from '../../../components/forms/useSubmitForm';
import {useApiMutation} from '../../../components/hooks/useApiMutation';
import {useOpenScreen} from '../../../components/hooks/useOpenScreen';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {Banner} from '../../../components/status/Banner';
import {resolvePeriod} from '../../../domain/documents/periods';
import {formatCount} from '../../../domain/text/formatting';
import {selectToday} from '../../../state/deviceSlice';
import {requestSync} from '../../../sync/syncEngine';
import {CompleteLogSheet} from '../../exports/CompleteLogSheet';
import {selectFellowships, selectPeriodLog} from '../../exports/periodSelectors';
import {PeriodSummary} from '../../exports/PeriodSummary';
import {usePeriodChoice} from '../../exports/usePeriodChoice';

const TITLE = 'Ask for sign-off';

const countUnsynced = ({cases, activities}) =>
  [...cases, ...activities].filter(({syncState}) => syncState !== 'synced').length;

/** Syncs, and returns the period's records as they are afterwards. */
const syncPeriodLog = (programId, range) => async (dispatch, getState) => {
  await dispatch(requestSync());
  return selectPeriodLog(getState(), programId, range);
};

function UnsyncedBanner({count}) {
  const openScreen = useOpenScreen();
  return (
    <Banner
      tone="warning"
      message={`${formatCount(count, 'entry', 'entries')} in this period must sync first, or your director would sign an incomplete log.`}
      action={{label: 'Review', onPress: () => openScreen('SyncStatus')}}
    />
  );
}

function RequestForm({initialPeriod, onDismiss}) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const postRequest = useApiMutation('POST', '/sign-off-requests');
  const {fellowship, range, isValid, periodFields} = usePeriodChoice(
    useSelector(selectFellowships),
    today,
    initialPeriod,
  );
  const {programId} = fellowship;
  const log = useSelector((state) => selectPeriodLog(state, programId, range));
  const unsyncedCount = countUnsynced(log);
  const form = useSubmitForm({
    defaultValues: {},
    async onSubmit() {
      const syncedLog = await dispatch(syncPeriodLog(programId, range));
      if (countUnsynced(syncedLog) > 0) {
        return;
      }
      const counts = {caseCount: syncedLog.cases.length, activityCount: syncedLog.activities.length};
      const body = {programId, ...resolvePeriod(range, fellowship, today, syncedLog), ...counts};
      await postRequest({body}, 'Request sent');
      onDismiss();
    },
  });

  const notice = isValid && (
    <>
      <PeriodSummary period={resolvePeriod(range, fellowship, today, log)} log={log} />
      {unsyncedCount > 0 && <UnsyncedBanner count={unsyncedCount} />}
    </>
  );
  return (
    <FormSheet
      title={TITLE}
      form={form}
      submitLabel="Send request"
      isSubmitDisabled={!isValid || log.cases.length === 0}
      notice={notice}
      onDismiss={onDismiss}>
      {periodFields}
      <Text variant="caption" color="textMuted">
        The director of {fellowship.programName} signs your activities, and each case’s date, procedure, steps, role,
        location and attending. A new signature replaces any earlier one whose dates overlap.
      </Text>
    </FormSheet>
  );
}

/** `initialPeriod` is `{programId, from, to}`, and defaults to the whole latest fellowship. */
export function RequestSheet({initialPeriod, onDismiss}) {
  return (
    <CompleteLogSheet title={TITLE} onDismiss={onDismiss}>
      <RequestForm initialPeriod={initialPeriod} onDismiss={onDismiss} />
    </CompleteLogSheet>
  );
}
