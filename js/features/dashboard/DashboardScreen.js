import {useDispatch, useSelector} from 'react-redux';
import {Card} from '../../components/Card';
import {Columns, Stack} from '../../components/Layout';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Skeleton, SkeletonCard, SkeletonRows} from '../../components/Skeleton';
import {useOpenScreen} from '../../components/useOpenScreen';
import {getGivenName} from '../../domain/attendingNames';
import {parseDate} from '../../domain/dates';
import {selectToday} from '../../state/deviceSlice';
import {selectAccount, selectFellowship} from '../../sync/accountSelectors';
import {selectIsLogLoading} from '../../sync/statusSelectors';
import {requestSync} from '../../sync/syncEngine';
import {useIsWideLayout} from '../../theme/theme';
import {UnfinishedImportBanner} from '../caseImport/UnfinishedImportBanner';
import {EmptyLog} from '../cases/EmptyLog';
import {LogButton} from '../cases/LogButton';
import {LatestFeedbackCard} from '../feedback/LatestFeedbackCard';
import {RecentCases} from '../recents/RecentCases';
import {selectFellowshipCases, selectFigures} from '../stats/figureSelectors';
import {MonthlyCard} from '../stats/MonthlyCard';
import {SyncBanner} from '../syncStatus/SyncBanner';
import {SyncStatusButton} from '../syncStatus/SyncStatusButton';
import {FigureTiles} from './FigureTiles';

function DashboardContent() {
  const openScreen = useOpenScreen();
  const isWide = useIsWideLayout();
  const figures = useSelector(selectFigures);
  const fellowship = useSelector(selectFellowship);
  const hasCases = figures.cases.total > 0;
  return (
    <Columns>
      <Stack>
        <FigureTiles figures={figures} fellowship={fellowship} onPress={() => openScreen('Stats')} />
        {isWide && hasCases && <MonthlyCard figures={figures} />}
      </Stack>
      {hasCases ? (
        <Stack gap="xs">
          <LatestFeedbackCard />
          <Section title="Recents" action={{label: 'See all', onPress: () => openScreen('Recents')}}>
            <RecentCases caseCount={isWide ? 6 : 3} />
          </Section>
        </Stack>
      ) : (
        <Card>
          <EmptyLog isCompact />
        </Card>
      )}
    </Columns>
  );
}

export function DashboardScreen() {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const {user} = useSelector(selectAccount);
  const hasCases = useSelector((state) => selectFellowshipCases(state).length > 0);
  const isLoading = useSelector(selectIsLogLoading);
  return (
    <Screen
      width="full"
      eyebrow={parseDate(today).format('dddd, MMMM D')}
      title={`Hello, ${getGivenName(user.displayName)}`}
      actions={<SyncStatusButton />}
      floatingAction={(hasCases || isLoading) && <LogButton />}
      onRefresh={() => dispatch(requestSync())}>
      <SyncBanner />
      <UnfinishedImportBanner />
      {isLoading ? (
        <Skeleton>
          <SkeletonCard height={72} />
          <SkeletonCard height={72} />
          <SkeletonRows rowCount={3} />
        </Skeleton>
      ) : (
        <DashboardContent />
      )}
    </Screen>
  );
}
