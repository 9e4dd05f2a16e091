import {Badge} from '../../components/status/Badge';

const STATUS_BADGES = {
  received: {label: 'Received', tone: 'warning'},
  processing: {label: 'In progress', tone: 'brand'},
  done: {label: 'Done', tone: 'success'},
};

export function RequestStatusBadge({request: {status, dueAt}}) {
  const isOverdue = status !== 'done' && Date.parse(dueAt) < Date.now();
  return isOverdue ? <Badge label="Overdue" tone="error" /> : <Badge {...STATUS_BADGES[status]} />;
}
