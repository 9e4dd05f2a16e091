import {StyleSheet} from 'react-native';
import {Card} from '../../../components/layout/Card';
import {Columns} from '../../../components/layout/Layout';
import {computeFigures} from '../../../domain/progress/figures';
import {FigureTiles} from '../../dashboard/FigureTiles';
import {RequirementBar} from '../../stats/RequirementBar';
import {StatsContent} from '../../stats/StatsContent';

const LARGEST_GAP_COUNT = 3;

/** The figures of the fellow's own Dashboard and Stats. */
export function FellowStats({overview: {log, requirements, today}}) {
  const {fellowship} = log.fellow;
  const figures = computeFigures(log.summary, requirements, fellowship, today);
  return (
    <>
      <Columns>
        <FigureTiles figures={figures} fellowship={fellowship} />
        {figures.behindPace.length > 0 && (
          <Card title="Largest gaps" style={styles.gapsCard}>
            {figures.behindPace.slice(0, LARGEST_GAP_COUNT).map((progress) => (
              <RequirementBar key={progress.key} progress={progress} fellowship={fellowship} />
            ))}
          </Card>
        )}
      </Columns>
      <StatsContent figures={figures} fellowship={fellowship} />
    </>
  );
}

const styles = StyleSheet.create({gapsCard: {flexGrow: 1}});
