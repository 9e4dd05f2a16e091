import {EmptyState} from '../../components/status/EmptyState';

export function NoActivities(props) {
  return (
    <EmptyState
      icon="gesture-tap"
      title="No activities yet"
      message="One tap logs an injection, a laser or a talk."
      {...props}
    />
  );
}
