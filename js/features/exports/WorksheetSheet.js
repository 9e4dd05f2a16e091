import {useDispatch, useSelector} from 'react-redux';
import {Text} from '../../components/content/Text';
import {Button} from '../../components/controls/Button';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {Sheet} from '../../components/sheets/Sheet';
import {Banner} from '../../components/status/Banner';
import {listTrainingYears, resolvePeriod} from '../../domain/documents/periods';
import {countUntitledWorks} from '../../domain/documents/worksheet';
import {formatCount} from '../../domain/text/formatting';
import {selectToday} from '../../state/deviceSlice';
import {CompleteLogSheet} from './CompleteLogSheet';
import {EXPORT_FAILURE_MESSAGE, shareWorksheet} from './exportActions';
import {selectFellowships, selectPeriodLog} from './periodSelectors';
import {PeriodSummary} from './PeriodSummary';
import {usePeriodChoice} from './usePeriodChoice';

const TITLE = 'Year-end worksheet';

function WorksheetForm({onDismiss}) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const fellowships = useSelector(selectFellowships);
  const latestYear = listTrainingYears(fellowships[0], today).at(-1);
  const {fellowship, range, isValid, periodFields} = usePeriodChoice(fellowships, today, latestYear?.range);
  const log = useSelector((state) => selectPeriodLog(state, fellowship.programId, range));
  const untitledCount = countUntitledWorks(log.activities);
  const [sharePdf, isSharing] = useAsyncAction(async () => {
    await dispatch(shareWorksheet(fellowship, range));
    onDismiss();
  }, EXPORT_FAILURE_MESSAGE);

  const footer = (
    <>
      {isValid && <PeriodSummary period={resolvePeriod(range, fellowship, today, log)} log={log} />}
      <Button label="Create PDF" icon="export-variant" isDisabled={!isValid} isLoading={isSharing} onPress={sharePdf} />
    </>
  );
  const untitledText = formatCount(untitledCount, 'paper or presentation has', 'papers or presentations have');
  return (
    <Sheet title={TITLE} footer={footer} onDismiss={onDismiss}>
      <Text color="textMuted">
        Your papers and presentations, conferences and didactics, and procedure totals, to copy into an exit survey.
      </Text>
      {periodFields}
      {untitledCount > 0 && (
        <Banner message={`${untitledText} no title. Tap an entry in your activity history to add one.`} />
      )}
    </Sheet>
  );
}

export function WorksheetSheet({onDismiss}) {
  return (
    <CompleteLogSheet title={TITLE} onDismiss={onDismiss}>
      <WorksheetForm onDismiss={onDismiss} />
    </CompleteLogSheet>
  );
}
