import {useCallback, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from '../../../components/content/Text';
import {Card} from '../../../components/layout/Card';
import {Columns} from '../../../components/layout/Layout';
import {computeFigures} from '../../../domain/progress/figures';
import {isActivityOnly} from '../../../domain/progress/pace';
import {FigureTiles} from '../../dashboard/FigureTiles';
import {FigureNotices} from '../../stats/FigureNotices';
import {RequirementBar} from '../../stats/RequirementBar';
import {getChartedProgress, StatsContent} from '../../stats/StatsContent';
import {ComparedCurveCard} from './ComparedCurveCard';

const LARGEST_GAP_COUNT = 3;

function GapsCard({figures: {surgicalGaps, minorGaps}, fellowship}) {
  const shownGaps = [...surgicalGaps, ...minorGaps].slice(0, LARGEST_GAP_COUNT);
  const otherMinorGaps = minorGaps.filter((progress) => !shownGaps.includes(progress));
  return (
    <Card title={surgicalGaps.length > 0 ? 'Largest gaps' : 'No surgical gap'} style={styles.gapsCard}>
      {shownGaps.map((progress) => (
        <RequirementBar key={progress.key} progress={progress} fellowship={fellowship} />
      ))}
      {otherMinorGaps.length > 0 && (
        <Text variant="caption" color="textMuted">
          Also minor gaps in: {otherMinorGaps.map(({label}) => label).join(', ')}
        </Text>
      )}
    </Card>
  );
}

/** The figures of the fellow's own Dashboard and Stats. */
export function FellowStats({overview: {log, history, requirements, today}, onOpenCases, onOpenActivities}) {
  const {fellowship} = log.fellow;
  const [chartedKey, setChartedKey] = useState(null);
  const figures = useMemo(
    () => computeFigures(log.summary, requirements, fellowship, today, history),
    [log.summary, requirements, fellowship, today, history],
  );
  const progress = getChartedProgress(figures, chartedKey);

  const openRequirement = useCallback(
    ({key, role, caseCount, activityCount}) =>
      isActivityOnly({key}) || activityCount > caseCount
        ? onOpenActivities(key)
        : onOpenCases({requirementKey: key, ...(role === 'primary' && {role})}),
    [onOpenActivities, onOpenCases],
  );

  const curveCard = progress && (
    <ComparedCurveCard
      fellow={log.fellow}
      today={today}
      progress={progress}
      figures={figures}
      onChooseRequirement={setChartedKey}
      onOpenRequirement={openRequirement}
    />
  );
  return (
    <>
      <FigureNotices figures={figures} fellowship={fellowship} />
      <Columns>
        <FigureTiles figures={figures} fellowship={fellowship} />
        {figures.surgicalGaps.length + figures.minorGaps.length > 0 && (
          <GapsCard figures={figures} fellowship={fellowship} />
        )}
      </Columns>
      <StatsContent
        figures={figures}
        fellowship={fellowship}
        curveCard={curveCard}
        onOpenRequirement={openRequirement}
        onOpenCases={onOpenCases}
        onOpenActivities={onOpenActivities}
      />
    </>
  );
}

const styles = StyleSheet.create({gapsCard: {flexGrow: 1}});
