import {Avatar} from '../../../components/content/Thumbnail';
import {useOpenScreen} from '../../../components/hooks/useOpenScreen';
import {Card, RowGroup} from '../../../components/layout/Card';
import {Section} from '../../../components/layout/Section';
import {ListRow} from '../../../components/lists/ListRow';
import {Badge} from '../../../components/status/Badge';
import {EmptyState} from '../../../components/status/EmptyState';
import {listFellowsBehindPace, listStoppedFellows} from '../../../domain/progress/roster';
import {STOPPED_LOGGING_DAY_COUNT} from '../../../domain/progress/stoppedLogging';
import {formatCount, formatNumber, formatRelativeDate, joinDetails} from '../../../domain/text/formatting';
import {PaceNotice} from '../PaceNotice';

const NO_BREAK_SPACE = '\u00a0';

function FellowRow({entry, section, ...props}) {
  const openScreen = useOpenScreen();
  return (
    <ListRow
      leading={<Avatar name={entry.name} />}
      title={entry.name}
      onPress={() => openScreen('Fellow', {fellowId: entry.id, section})}
      {...props}
    />
  );
}

function BehindPaceRow({entry}) {
  const [{label, primaryCount, minimum, paceGap}, ...otherGaps] = entry.figures.behindPace;
  const largestGap = joinDetails(label, [formatNumber(primaryCount), 'of', formatNumber(minimum)].join(NO_BREAK_SPACE));
  return (
    <FellowRow
      entry={entry}
      section="stats"
      subtitle={otherGaps.length > 0 ? `${largestGap}\nBehind on ${otherGaps.length} more` : largestGap}
      trailing={<Badge tone="warning" label={`${formatNumber(paceGap)} behind`} />}
    />
  );
}

function StoppedLoggingRow({entry, today}) {
  const {lastLoggedDate, idleDayCount, figures} = entry;
  const neverLoggedText = figures.cases.total > 0 ? 'Only imported cases' : 'No cases yet';
  return (
    <FellowRow
      entry={entry}
      section="cases"
      subtitle={lastLoggedDate ? `Last logged ${formatRelativeDate(lastLoggedDate, today)}` : neverLoggedText}
      trailing={<Badge tone="error" label={formatCount(idleDayCount, 'day')} />}
    />
  );
}

/** The fellows who need attention, or the all-on-track state. `entries` is not empty. */
export function AttentionLists({entries, today}) {
  const behindPace = listFellowsBehindPace(entries);
  const stopped = listStoppedFellows(entries);
  return (
    <>
      {behindPace.length === 0 && stopped.length === 0 && (
        <Card>
          <EmptyState
            isCompact
            icon="check-circle-outline"
            tone="success"
            title="Everyone is on track"
            message={`No one is behind pace or has gone ${STOPPED_LOGGING_DAY_COUNT} days without logging.`}
          />
        </Card>
      )}
      {behindPace.length > 0 && (
        <Section title="Behind pace">
          <RowGroup>
            {behindPace.map((entry) => (
              <BehindPaceRow key={entry.id} entry={entry} />
            ))}
          </RowGroup>
        </Section>
      )}
      {stopped.length > 0 && (
        <Section title="Stopped logging">
          <RowGroup>
            {stopped.map((entry) => (
              <StoppedLoggingRow key={entry.id} entry={entry} today={today} />
            ))}
          </RowGroup>
        </Section>
      )}
      <PaceNotice fellowship={entries[0].fellowship} />
    </>
  );
}
