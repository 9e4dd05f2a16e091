import {useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {Skeleton, SkeletonRows} from '../../components/Skeleton';
import {usePermission} from '../../session/usePermission';
import {selectCases} from '../../sync/recordSelectors';
import {selectIsLogLoading} from '../../sync/statusSelectors';
import {SyncBanner} from '../syncStatus/SyncBanner';
import {SyncStatusButton} from '../syncStatus/SyncStatusButton';
import {LogButton} from './LogButton';
import {OwnCaseList} from './OwnCaseList';

export function CasesScreen({navigation}) {
  const cases = useSelector(selectCases);
  const isLoading = useSelector(selectIsLogLoading);
  const canLog = usePermission('log_cases');
  const hasCases = cases.length > 0;
  return (
    <Screen
      title="Cases"
      actions={<SyncStatusButton />}
      isScrollable={!hasCases}
      floatingAction={canLog && (hasCases || isLoading) && <LogButton />}>
      <SyncBanner />
      {hasCases && <OwnCaseList cases={cases} />}
      {!hasCases && isLoading && (
        <Skeleton>
          <SkeletonRows />
        </Skeleton>
      )}
      {!hasCases && !isLoading && (
        <EmptyState title="Your log starts here" message="A case takes a few taps, and it works without a signal.">
          {canLog && <Button label="Log your first case" onPress={() => navigation.navigate('LogCase')} />}
        </EmptyState>
      )}
    </Screen>
  );
}
