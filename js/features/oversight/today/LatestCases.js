import {useState} from 'react';
import {CaseRow} from '../../../components/cases/CaseRow';
import {RoleBadge} from '../../../components/cases/RoleBadge';
import {Button} from '../../../components/controls/Button';
import {useOpenScreen} from '../../../components/hooks/useOpenScreen';
import {RowGroup} from '../../../components/layout/Card';
import {Section} from '../../../components/layout/Section';
import {EmptyState} from '../../../components/status/EmptyState';
import {getSurname} from '../../../domain/text/attendingNames';
import {formatRelativeDate, joinDetails} from '../../../domain/text/formatting';
import {CaseSheet} from '../CaseSheet';

/** "Raman with Okafor · Today". */
function describeCase({fellowName, attendingName, surgeryDate}, today) {
  const surgeons = `${getSurname(fellowName)} with ${getSurname(attendingName)}`;
  return joinDetails(surgeons, formatRelativeDate(surgeryDate, today));
}

export function LatestCases({cases, today}) {
  const openScreen = useOpenScreen();
  const [openCase, setOpenCase] = useState(null);

  function openCaseLog() {
    setOpenCase(null);
    openScreen('Fellow', {fellowId: openCase.fellowId});
  }

  return (
    <Section title="Latest cases">
      <RowGroup>
        {cases.map((record) => (
          <CaseRow
            key={record.id}
            record={record}
            procedure={record.procedure}
            subtitle={describeCase(record, today)}
            subtitleLineCount={2}
            trailing={<RoleBadge role={record.role} />}
            onPress={() => setOpenCase(record)}
          />
        ))}
        {cases.length === 0 && (
          <EmptyState isCompact title="No cases yet" message="Cases appear here as your fellows log them." />
        )}
      </RowGroup>
      {openCase && (
        <CaseSheet
          record={openCase}
          today={today}
          footer={<Button label="Open case log" variant="outlined" onPress={openCaseLog} />}
          onDismiss={() => setOpenCase(null)}
        />
      )}
    </Section>
  );
}
