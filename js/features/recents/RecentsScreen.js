import {useDispatch, useSelector} from 'react-redux';
import {Text} from '../../components/content/Text';
import {Screen} from '../../components/layout/Screen';
import {requestSync} from '../../sync/syncEngine';
import {useIsTableLayout} from '../../theme/layout';
import {EmptyLog} from '../cases/EmptyLog';
import {CaseTable} from '../cases/table/CaseTable';
import {CompleteLogGate} from '../syncStatus/CompleteLogGate';
import {RecentCases} from './RecentCases';
import {selectRecentCases} from './recentSelectors';
import {RepeatButton} from './RepeatButton';

const REPEAT_COLUMN = {title: 'Actions', width: 104, renderAction: (record) => <RepeatButton record={record} />};

export function RecentsScreen() {
  const dispatch = useDispatch();
  const isTable = useIsTableLayout();
  const cases = useSelector(selectRecentCases);
  const refreshLog = () => dispatch(requestSync());

  if (cases.length === 0) {
    return (
      <Screen title="Recents" width="full">
        <CompleteLogGate>
          <EmptyLog />
        </CompleteLogGate>
      </Screen>
    );
  }
  return (
    <Screen title="Recents" width="full" isScrollable={!isTable} onRefresh={refreshLog}>
      <Text variant="caption" color="textMuted">
        Repeat copies all but the date, patient code, eye and private details.
      </Text>
      {isTable ? (
        <CaseTable cases={cases} lastColumn={REPEAT_COLUMN} onRefresh={refreshLog} />
      ) : (
        <RecentCases cases={cases} />
      )}
    </Screen>
  );
}
