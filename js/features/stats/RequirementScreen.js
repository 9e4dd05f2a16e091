import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Columns, Row, Stack} from '../../components/Layout';
import {Screen} from '../../components/Screen';
import {SkeletonCard, SkeletonRows} from '../../components/Skeleton';
import {useOpenScreen} from '../../components/useOpenScreen';
import {selectFellowship} from '../../sync/accountSelectors';
import {useIsWideLayout} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';
import {CompleteLogGate} from '../syncStatus/CompleteLogGate';
import {CountedRecordList} from './CountedRecordList';
import {selectFigures} from './figureSelectors';
import {RequirementBar} from './RequirementBar';
import {RequirementNotes} from './RequirementsCard';

const SKELETON = (
  <Columns>
    <SkeletonCard height={72} />
    <SkeletonRows />
  </Columns>
);

function RequirementContent({requirementKey}) {
  const openScreen = useOpenScreen();
  const isWide = useIsWideLayout();
  const fellowship = useSelector(selectFellowship);
  const progress = useSelector(selectFigures).requirements.find(({key}) => key === requirementKey);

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
