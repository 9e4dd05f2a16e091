import {useSelector} from 'react-redux';
import {Badge} from '../../components/status/Badge';
import {toCalendarDate} from '../../domain/calendar/dates';
import {selectToday} from '../../state/deviceSlice';

const STATUS_BADGES = {
  received: {label: 'Received', tone: 'warning'},
  processing: {label: 'In progress', tone: 'brand'},
  done: {label: 'Done', tone: 'success'},
};

export function RequestStatusBadge({request: {status, dueAt}}) {
  const today = useSelector(selectToday);
  const isOverdue = status !== 'done' && toCalendarDate(dueAt) < today;
  return isOverdue ? <Badge label="Overdue" tone="error" /> : <Badge {...STATUS_BADGES[status]} />;
}
