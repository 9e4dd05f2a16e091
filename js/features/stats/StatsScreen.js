import {useCallback, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {Columns} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/status/EmptyState';
import {SkeletonCard} from '../../components/status/Skeleton';
import {usePermission} from '../../session/usePermission';
import {selectFellowship} from '../../sync/accountSelectors';
import {selectEarlierProgramCaseCount, selectProjectedFigures} from '../../sync/figureSelectors';
import {requestSync} from '../../sync/syncEngine';
import {useOpenCases} from '../cases/useOpenCases';
import {ExportButton} from '../exports/ExportButton';
import {OwnSummarySheet} from '../exports/OwnSummarySheet';
import {CompleteLogGate} from '../syncStatus/CompleteLogGate';
import {SyncBanner} from '../syncStatus/SyncBanner';
import {ComplicationsCard} from './ComplicationsCard';
import {CurveCard} from './curve/CurveCard';
import {FigureNotices} from './FigureNotices';
import {getChartedProgress, StatsContent} from './StatsContent';

const SKELETON = (
  <Columns>
    <SkeletonCard height={240} />
    <SkeletonCard height={320} />
  </Columns>
);

function NoNumbers({hasEarlierCases}) {
  const openScreen = useOpenScreen();
  const canLog = usePermission('log_cases');
  return (
    <EmptyState
      icon="chart-box-outline"
      title="No numbers yet"
      message={`Your monthly pace and requirement progress appear with your first case${hasEarlierCases ? ' in this program' : ''}.`}>
      {canLog && <Button label="Log a case" onPress={() => openScreen('LogCase')} />}
    </EmptyState>
  );
}

function OwnStats({requirementKey, onChooseRequirement}) {
  const openScreen = useOpenScreen();
  const openCases = useOpenCases();
  const figures = useSelector(selectProjectedFigures);
  const fellowship = useSelector(selectFellowship);
  const earlierProgramCaseCount = useSelector(selectEarlierProgramCaseCount);
  const progress = getChartedProgress(figures, requirementKey);
  const onOpenRequirement = useCallback(({key}) => openScreen('Requirement', {requirementKey: key}), [openScreen]);
  const sharedProps = {figures, fellowship, onOpenRequirement};
  return (
    <>
      <FigureNotices figures={figures} fellowship={fellowship} earlierProgramCaseCount={earlierProgramCaseCount} />
      {figures.cases.total === 0 && figures.activityCounts.length === 0 ? (
        <NoNumbers hasEarlierCases={earlierProgramCaseCount > 0} />
      ) : (
        <StatsContent
          {...sharedProps}
          curveCard={
            progress && <CurveCard {...sharedProps} progress={progress} onChooseRequirement={onChooseRequirement} />
          }
          privateCard={<ComplicationsCard onOpenCases={openCases} />}
          onOpenCases={openCases}
          onOpenActivities={(type) => openScreen('ActivityHistory', {type})}
        />
      )}
    </>
  );
}

function SharePdfButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ExportButton label="Share PDF" onPress={() => setIsOpen(true)} />
      {isOpen && <OwnSummarySheet onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

/** The param `curve` is the key of the requirement to chart. */
export function StatsScreen({navigation, route}) {
  const dispatch = useDispatch();
  return (
    <Screen title="Stats" width="full" actions={<SharePdfButton />} onRefresh={() => dispatch(requestSync())}>
      <CompleteLogGate skeleton={SKELETON}>
        <SyncBanner />
        <OwnStats requirementKey={route.params?.curve} onChooseRequirement={(curve) => navigation.setParams({curve})} />
      </CompleteLogGate>
    </Screen>
  );
}
