import {useState} from 'react';
import {Button} from '../../../components/Button';
import {RowGroup} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Section} from '../../../components/Section';
import {useOpenScreen} from '../../../components/useOpenScreen';
import {getSurname} from '../../../domain/attendingNames';
import {formatRelativeDate, joinDetails} from '../../../domain/formatting';
import {CaseRow} from '../../cases/CaseRow';
import {RoleBadge} from '../../cases/RoleBadge';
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
