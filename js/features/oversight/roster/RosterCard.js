import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {ProgressRing} from '../../../components/charts/ProgressRing';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Layout';
import {describeStanding} from '../../../domain/progress/roster';
import {formatCount, joinDetails} from '../../../domain/text/formatting';
import {FellowIdentity, PaceStatus, Streak} from './RosterCells';

export function RosterCard({entry, today, onOpen}) {
  const {cases, requirementPercent, dailyStreak, weeklyStreak} = entry.figures;
  return (
    <Card onPress={() => onOpen(entry)} style={styles.card}>
      <Row>
        <FellowIdentity
          name={entry.name}
          subtitle={joinDetails(describeStanding(entry, today), formatCount(cases.total, 'case'))}
        />
        <ProgressRing label="Requirements" percent={requirementPercent} size={52} />
      </Row>
      <PaceStatus figures={entry.figures} />
      {entry.isCurrent && (
        <>
          <Divider />
          <Row wrap gap="lg">
            <Streak unit="day" count={dailyStreak} text={`${dailyStreak}-day streak`} />
            <Streak unit="week" count={weeklyStreak} text={`${weeklyStreak}-week streak`} />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1}});
