import {StyleSheet} from 'react-native';
import {Text} from '../../../components/content/Text';
import {Avatar} from '../../../components/content/Thumbnail';
import {useOpenScreen} from '../../../components/hooks/useOpenScreen';
import {RowGroup} from '../../../components/layout/Card';
import {Section} from '../../../components/layout/Section';
import {ListRow} from '../../../components/lists/ListRow';
import {Badge} from '../../../components/status/Badge';
import {EmptyState} from '../../../components/status/EmptyState';
import {describeGaps, MINOR_GAPS_NOTE} from '../../../domain/progress/pace';
import {classifyFellowsBehindPace, listStoppedFellows} from '../../../domain/progress/roster';
import {STOPPED_LOGGING_DAY_COUNT} from '../../../domain/progress/stoppedLogging';
import {formatCount, formatNumber, formatRelativeDate, joinDetails} from '../../../domain/text/formatting';
import {useIsNarrowLayout} from '../../../theme/layout';
import {SPACING} from '../../../theme/tokens';
import {PaceNotice} from '../PaceNotice';

const NO_BREAK_SPACE = '\u00a0';

function FellowRow({entry, section, ...props}) {
  const openScreen = useOpenScreen();
  const isNarrow = useIsNarrowLayout();
  return (
    <ListRow
      leading={!isNarrow && <Avatar name={entry.name} />}
      title={joinDetails(entry.name, entry.figures.currentLeave && 'On leave')}
      onPress={() => openScreen('Fellow', {fellowId: entry.id, section})}
      {...props}
    />
  );
}

/** "4 of 20 primary · 9 assisting". A line can break only between the two counts. */
function describeCounts({primaryCount, assistingCount, minimum}) {
  const counts = [
    `${formatNumber(primaryCount)} of ${formatNumber(minimum)} primary`,
    ...(assistingCount > 0 ? [`${formatNumber(assistingCount)} assisting`] : []),
  ];
  return joinDetails(...counts.map((text) => text.replaceAll(' ', NO_BREAK_SPACE)));
}

function SurgicalGapRow({entry}) {
  const {surgicalGaps} = entry.figures;
  return (
    <FellowRow
      entry={entry}
      section="stats"
      subtitle={`${describeGaps(surgicalGaps)}\n${describeCounts(surgicalGaps[0])}`}
      trailing={<Badge tone="warning" label={`${formatNumber(surgicalGaps[0].paceGap)} behind`} />}
    />
  );
}

function MinorGapRow({entry}) {
  return <FellowRow entry={entry} section="stats" leading={null} subtitle={describeGaps(entry.figures.minorGaps)} />;
}

function StoppedLoggingRow({entry, today}) {
  const {lastSurgeryDate, idleDayCount} = entry;
  return (
    <FellowRow
      entry={entry}
      section="cases"
      subtitle={lastSurgeryDate ? `Last case ${formatRelativeDate(lastSurgeryDate, today)}` : 'No case in this program'}
      trailing={<Badge tone="error" label={formatCount(idleDayCount, 'day')} />}
    />
  );
}

function FellowSection({title, note, entries, today, rowComponent: EntryRow}) {
  return (
    entries.length > 0 && (
      <Section title={title}>
        {note && (
          <Text variant="caption" color="textMuted" style={styles.note}>
            {note}
          </Text>
        )}
        <RowGroup>
          {entries.map((entry) => (
            <EntryRow key={entry.id} entry={entry} today={today} />
          ))}
        </RowGroup>
      </Section>
    )
  );
}

function NoAlerts({hasAnyoneStarted, hasMinorGaps}) {
  if (!hasAnyoneStarted) {
    return (
      <EmptyState
        isCompact
        icon="calendar-blank-outline"
        title="No one has started yet"
        message="Pace appears on a fellow’s first day."
      />
    );
  }
  return (
    <EmptyState
      isCompact
      icon="check-circle-outline"
      tone="success"
      title={hasMinorGaps ? 'No surgical gaps' : 'Everyone is on track'}
      message={`No one is ${hasMinorGaps ? 'a whole case behind' : 'behind pace'} or has gone ${STOPPED_LOGGING_DAY_COUNT} days without a case.`}
    />
  );
}

/** The fellows who need attention, most urgent first. `entries` is not empty. */
export function AttentionLists({entries, today}) {
  const {withSurgicalGaps, withOnlyMinorGaps} = classifyFellowsBehindPace(entries);
  const stopped = listStoppedFellows(entries);
  const hasAnyoneStarted = entries.some(({figures}) => figures.hasStarted);
  return (
    <>
      {withSurgicalGaps.length === 0 && stopped.length === 0 && (
        <RowGroup>
          <NoAlerts hasAnyoneStarted={hasAnyoneStarted} hasMinorGaps={withOnlyMinorGaps.length > 0} />
        </RowGroup>
      )}
      <FellowSection title="Behind pace" entries={withSurgicalGaps} rowComponent={SurgicalGapRow} />
      <FellowSection title="Stopped logging" entries={stopped} today={today} rowComponent={StoppedLoggingRow} />
      <FellowSection title="Minor gaps" note={MINOR_GAPS_NOTE} entries={withOnlyMinorGaps} rowComponent={MinorGapRow} />
      {hasAnyoneStarted && <PaceNotice fellowship={entries[0].fellowship} />}
    </>
  );
}

const styles = StyleSheet.create({note: {marginTop: -SPACING.sm}});
