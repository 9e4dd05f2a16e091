import {useSelector} from 'react-redux';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {selectCases} from '../../sync/recordSelectors';
import {EmptyLog} from '../cases/EmptyLog';
import {RecentCases} from './RecentCases';

const RECENT_CASE_COUNT = 20;

export function RecentsScreen() {
  const hasCases = useSelector((state) => selectCases(state).length > 0);
  return (
    <Screen title="Recents">
      {hasCases ? (
        <>
          <Text variant="caption" color="textMuted">
            Repeat copies everything except the date and the patient code.
          </Text>
          <RecentCases caseCount={RECENT_CASE_COUNT} />
        </>
      ) : (
        <EmptyLog />
      )}
    </Screen>
  );
}
