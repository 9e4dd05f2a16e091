import {useDispatch, useSelector} from 'react-redux';
import {Button, IconButton} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {Skeleton, SkeletonCard} from '../../components/Skeleton';
import {useOpenScreen} from '../../components/useOpenScreen';
import {usePermission} from '../../session/usePermission';
import {selectFellowship} from '../../sync/accountSelectors';
import {selectIsLogLoading} from '../../sync/statusSelectors';
import {requestSync} from '../../sync/syncEngine';
import {shareLogSummary, useExport} from '../exports/exportActions';
import {SyncBanner} from '../syncStatus/SyncBanner';
import {selectFigures} from './figureSelectors';
import {StatsContent} from './StatsContent';

function StatsBody() {
  const openScreen = useOpenScreen();
  const figures = useSelector(selectFigures);
  const fellowship = useSelector(selectFellowship);
  const canLog = usePermission('log_cases');

  if (useSelector(selectIsLogLoading)) {
    return (
      <Skeleton>
        <SkeletonCard />
        <SkeletonCard height={240} />
      </Skeleton>
    );
  }
  if (figures.cases.total === 0 && figures.activityCounts.length === 0) {
    return (
      <EmptyState
        icon="chart-box-outline"
        title="No numbers yet"
        message="Your monthly pace and requirement progress appear with your first case.">
        {canLog && <Button label="Log a case" onPress={() => openScreen('LogCase')} />}
      </EmptyState>
    );
  }
  return (
    <StatsContent
      figures={figures}
      fellowship={fellowship}
      onOpenRequirement={({key}) => openScreen('Requirement', {requirementKey: key})}
    />
  );
}

export function StatsScreen() {
  const dispatch = useDispatch();
  const [runExport, isExporting] = useExport();
  return (
    <Screen
      title="Stats"
      width="full"
      actions={
        <IconButton
          label="Share PDF"
          icon="export-variant"
          isDisabled={isExporting}
          onPress={() => runExport(shareLogSummary())}
        />
      }
      onRefresh={() => dispatch(requestSync())}>
      <SyncBanner />
      <StatsBody />
    </Screen>
  );
}
