import {useDispatch} from 'react-redux';
import {useApiQuery} from '../../../api/hooks';
import {listSharedMenus} from '../../cases/filterMenus';
import {SummarySheet} from '../../exports/SummarySheet';
import {shareFellowSummary} from '../staffExports';

/** Share PDF for the fellow of a FellowOverview. */
export function StaffSummarySheet({overview, filter, onDismiss}) {
  const dispatch = useDispatch();
  const {log, requirements, today} = overview;
  const logValues = useApiQuery('/oversight/fellows/{fellowId}/cases/values', {
    path: {fellowId: log.fellow.id},
  }).currentData;
  return (
    <SummarySheet
      fellowships={[log.fellow.fellowship]}
      today={today}
      filter={filter}
      menus={logValues && listSharedMenus({...logValues, requirements, attendingCounts: log.summary.attendingCounts})}
      onShare={(options) => dispatch(shareFellowSummary(overview, options))}
      onDismiss={onDismiss}
    />
  );
}
