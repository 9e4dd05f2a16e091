import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {Columns} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/status/EmptyState';
import {SkeletonCard} from '../../components/status/Skeleton';
import {usePermission} from '../../session/usePermission';
import {selectFellowship} from '../../sync/accountSelectors';
import {selectFigures} from '../../sync/figureSelectors';
import {requestSync} from '../../sync/syncEngine';
import {shareLogSummary} from '../exports/exportActions';
import {ExportButton} from '../exports/ExportButton';
import {useExport} from '../exports/useExport';
import {CompleteLogGate} from '../syncStatus/CompleteLogGate';
import {SyncBanner} from '../syncStatus/SyncBanner';
import {StatsContent} from './StatsContent';

const SKELETON = (
  <Columns>
    <SkeletonCard height={152} />
    <SkeletonCard height={320} />
  </Columns>
);

function OwnStats() {
  const openScreen = useOpenScreen();
  const figures = useSelector(selectFigures);
  const fellowship = useSelector(selectFellowship);
  const canLog = usePermission('log_cases');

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
        <ExportButton label="Share PDF" isExporting={isExporting} onPress={() => runExport(shareLogSummary())} />
      }
      onRefresh={() => dispatch(requestSync())}>
      <CompleteLogGate skeleton={SKELETON}>
        <SyncBanner />
        <OwnStats />
      </CompleteLogGate>
    </Screen>
  );
}
