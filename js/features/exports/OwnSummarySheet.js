import {useDispatch, useSelector} from 'react-redux';
import {filterCases} from '../../domain/cases/caseFilter';
import {resolvePeriod} from '../../domain/documents/periods';
import {selectToday} from '../../state/deviceSlice';
import {CompleteLogSheet} from './CompleteLogSheet';
import {shareOwnSummary} from './exportActions';
import {selectFellowships, selectPeriodLog} from './periodSelectors';
import {PeriodSummary} from './PeriodSummary';
import {SummarySheet} from './SummarySheet';

function Preview({options: {fellowship, range, filter, selectionLabel}, searchIndex}) {
  const today = useSelector(selectToday);
  const {cases, activities} = useSelector((state) => selectPeriodLog(state, fellowship.programId, range));
  const log = {cases: filterCases(cases, filter, searchIndex), activities: selectionLabel ? [] : activities};
  return <PeriodSummary period={resolvePeriod(range, fellowship, today, log)} log={log} />;
}

/** Share PDF for the user's own log. It works offline. The case log passes its `filter`, `menus` and `searchIndex`. */
export function OwnSummarySheet({searchIndex, onDismiss, ...props}) {
  const dispatch = useDispatch();
  return (
    <CompleteLogSheet title="Share PDF" onDismiss={onDismiss}>
      <SummarySheet
        {...props}
        fellowships={useSelector(selectFellowships)}
        today={useSelector(selectToday)}
        renderPreview={(options) => <Preview options={options} searchIndex={searchIndex} />}
        onShare={(options) => dispatch(shareOwnSummary(options, searchIndex))}
        onDismiss={onDismiss}
      />
    </CompleteLogSheet>
  );
}
