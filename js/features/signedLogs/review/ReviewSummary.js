import {useMemo} from 'react';
import {Avatar} from '../../../components/content/Thumbnail';
import {Columns, Stack} from '../../../components/layout/Layout';
import {Banner} from '../../../components/status/Banner';
import {MessageCard} from '../../../components/status/MessageCard';
import {CountTable} from '../../../components/tables/CountTable';
import {ACTIVITY_LABELS} from '../../../domain/activities/activities';
import {countByLocation, countByProcedure, listJoinedCases} from '../../../domain/documents/logRecords';
import {formatLongPeriod} from '../../../domain/documents/periods';
import {formatCredits} from '../../../domain/operations/creditLabels';
import {countActivities} from '../../../domain/progress/logSummary';
import {countActivityType} from '../../../domain/progress/requirements';
import {formatCount, formatLocalDate, formatNumber} from '../../../domain/text/formatting';
import {RoleCountTable} from '../RoleCountTable';

/** The fellow decides what a custom procedure counts toward, so the signer sees that. */
const getProcedureLabel = ({name, custom, requirementKeys}) =>
  custom ? `${name} (custom, counts toward: ${formatCredits(requirementKeys)})` : name;

function buildTables(records) {
  const cases = listJoinedCases(records);
  const activityCounts = countActivities(records.activities);
  return {
    procedures: countByProcedure(cases).map((row) => ({...row, label: getProcedureLabel(row.procedure)})),
    locations: countByLocation(cases).map((row) => ({...row, label: row.name})),
    activities: Object.entries(ACTIVITY_LABELS).map(([key, label]) => ({
      key,
      label,
      counts: [countActivityType({activityCounts}, key)],
    })),
  };
}

export function ReviewSummary({review: {request, snapshot, overlappingLogs}}) {
  const tables = useMemo(() => buildTables(snapshot.records), [snapshot]);
  const caseCount = snapshot.records.cases.length;
  return (
    <Columns>
      <Stack>
        <MessageCard
          leading={<Avatar name={snapshot.fellowName} />}
          title={snapshot.fellowName}
          message={`${formatLongPeriod(snapshot)}\nAsked ${formatLocalDate(request.requestedAt)}`}
        />
        {caseCount !== request.caseCount && (
          <Banner
            message={`This period had ${formatCount(request.caseCount, 'case')} when the fellow asked, and has ${formatNumber(caseCount)} now.`}
          />
        )}
        {overlappingLogs.map((signedLog) => (
          <Banner
            key={signedLog.id}
            message={`Signing replaces ${signedLog.signerName}’s signature for ${formatLongPeriod(signedLog)}.`}
          />
        ))}
        <RoleCountTable title="Totals" rows={snapshot.totals} />
        <RoleCountTable title="Locations" rows={tables.locations} />
        <CountTable title="Activities" columnLabels={['Count']} rows={tables.activities} />
      </Stack>
      <RoleCountTable title="Procedures" rows={tables.procedures} />
    </Columns>
  );
}
