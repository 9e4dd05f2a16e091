import {useSelector} from 'react-redux';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {RowGroup} from '../../components/layout/Card';
import {Section} from '../../components/layout/Section';
import {ListRow} from '../../components/lists/ListRow';
import {SkeletonRows} from '../../components/status/Skeleton';
import {listLatestGroups} from '../../domain/activities/activities';
import {formatRelativeDate} from '../../domain/text/formatting';
import {selectToday} from '../../state/deviceSlice';
import {selectActivities} from '../../sync/recordSelectors';
import {CompleteLogGate} from '../syncStatus/CompleteLogGate';
import {ActivityGroupRow} from './ActivityGroupRow';
import {NoActivities} from './NoActivities';

const GROUP_COUNT = 7;
const SKELETON = (
  <Section title="History">
    <SkeletonRows rowCount={GROUP_COUNT} />
  </Section>
);
// The screen's SyncBanner reports the failure and offers Retry.
const FAILURE_STATE = (
  <Section title="History">
    <RowGroup>
      <ListRow icon="cloud-download-outline" title="Appears once your log has downloaded" color="textMuted" />
    </RowGroup>
  </Section>
);

export function LatestActivities() {
  const openScreen = useOpenScreen();
  const today = useSelector(selectToday);
  const groups = listLatestGroups(useSelector(selectActivities), GROUP_COUNT);
  if (groups.length === 0) {
    return (
      <CompleteLogGate skeleton={SKELETON} failureState={FAILURE_STATE}>
        <NoActivities isCompact />
      </CompleteLogGate>
    );
  }
  return (
    <Section title="History" action={{label: 'See all', onPress: () => openScreen('ActivityHistory')}}>
      <RowGroup>
        {groups.map((group) => (
          <ActivityGroupRow key={group.id} group={group} subtitle={formatRelativeDate(group.date, today)} />
        ))}
      </RowGroup>
    </Section>
  );
}
