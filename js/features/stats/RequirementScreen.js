import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {Card} from '../../components/layout/Card';
import {Columns, Row, Stack} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/status/EmptyState';
import {SkeletonCard, SkeletonRows} from '../../components/status/Skeleton';
import {selectFellowship} from '../../sync/accountSelectors';
import {selectProjectedFigures} from '../../sync/figureSelectors';
import {useIsWideLayout} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';
import {CompleteLogGate} from '../syncStatus/CompleteLogGate';
import {CountedRecordList} from './CountedRecordList';
import {CurveChart} from './curve/CurveChart';
import {RequirementBar} from './RequirementBar';
import {RequirementNotes} from './RequirementsCard';

const SKELETON = (
  <Columns>
    <SkeletonCard height={300} />
    <SkeletonRows />
  </Columns>
);

function RequirementContent({requirementKey}) {
  const openScreen = useOpenScreen();
  const isWide = useIsWideLayout();
  const fellowship = useSelector(selectFellowship);
  const figures = useSelector(selectProjectedFigures);
  const progress = figures.requirements.find(({key}) => key === requirementKey);

  if (!progress) {
    return (
      <EmptyState
        icon="flag-outline"
        title="Requirement not found"
        message="Your program doesn’t have this requirement.">
        <Button label="Go to Stats" variant="outlined" onPress={() => openScreen('Stats')} />
      </EmptyState>
    );
  }
  const progressCard = (
    <Card style={styles.progressCard}>
      <RequirementBar progress={progress} fellowship={fellowship} />
      <CurveChart progress={progress} fellowship={fellowship} date={figures.date} />
      <RequirementNotes fellowship={fellowship} />
    </Card>
  );
  if (!isWide) {
    return <CountedRecordList requirement={progress} header={progressCard} />;
  }
  return (
    <Row fill gap="lg" style={styles.columns}>
      <Stack fill>{progressCard}</Stack>
      <Stack fill>
        <CountedRecordList requirement={progress} />
      </Stack>
    </Row>
  );
}

export function RequirementScreen({route}) {
  return (
    <Screen title="Requirement" width="full" isScrollable={false}>
      <CompleteLogGate skeleton={SKELETON}>
        <RequirementContent requirementKey={route.params.requirementKey} />
      </CompleteLogGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progressCard: {marginBottom: SPACING.md},
  columns: {alignItems: 'stretch'},
});
