import {useDispatch, useSelector} from 'react-redux';
import {Columns, Grid, Stack} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {SkeletonCard, SkeletonRows} from '../../components/status/Skeleton';
import {parseDate} from '../../domain/calendar/dates';
import {getGivenName} from '../../domain/text/attendingNames';
import {selectToday} from '../../state/deviceSlice';
import {selectAccount} from '../../sync/accountSelectors';
import {requestSync} from '../../sync/syncEngine';
import {useIsWideLayout} from '../../theme/theme';
import {UnfinishedImportBanner} from '../caseImport/UnfinishedImportBanner';
import {LogButton} from '../cases/LogButton';
import {CompleteLogGate} from '../syncStatus/CompleteLogGate';
import {SyncBanner} from '../syncStatus/SyncBanner';
import {SyncStatusButton} from '../syncStatus/SyncStatusButton';
import {DashboardContent} from './DashboardContent';

const SKELETON = (
  <Columns>
    <Stack>
      <SkeletonCard height={88} />
      <Grid columnCount={3}>
        <SkeletonCard height={16} />
        <SkeletonCard height={16} />
        <SkeletonCard height={16} />
      </Grid>
      <Grid columnCount={2}>
        <SkeletonRows rowCount={1} />
        <SkeletonRows rowCount={1} />
      </Grid>
    </Stack>
    <SkeletonRows rowCount={4} />
  </Columns>
);

export function DashboardScreen() {
  const dispatch = useDispatch();
  const isWide = useIsWideLayout();
  const today = useSelector(selectToday);
  const {user} = useSelector(selectAccount);
  const actions = (
    <>
      <SyncStatusButton />
      {isWide && <LogButton />}
    </>
  );
  return (
    <Screen
      width="full"
      eyebrow={parseDate(today).format('dddd, MMMM D')}
      title={`Hello, ${getGivenName(user.displayName)}`}
      actions={actions}
      floatingAction={!isWide && <LogButton isFloating />}
      onRefresh={() => dispatch(requestSync())}>
      <CompleteLogGate skeleton={SKELETON}>
        <SyncBanner />
        <UnfinishedImportBanner />
        <DashboardContent />
      </CompleteLogGate>
    </Screen>
  );
}
