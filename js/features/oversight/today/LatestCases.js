import {useState} from 'react';
import {useSelector} from 'react-redux';
import {CaseRow} from '../../../components/cases/CaseRow';
import {RoleBadge} from '../../../components/cases/RoleBadge';
import {Button} from '../../../components/controls/Button';
import {useOpenScreen} from '../../../components/hooks/useOpenScreen';
import {RowGroup} from '../../../components/layout/Card';
import {Section} from '../../../components/layout/Section';
import {EmptyState} from '../../../components/status/EmptyState';
import {formatRelativeDate, joinDetails} from '../../../domain/text/formatting';
import {describeSurgeons} from '../../../domain/text/surgeonNames';
import {selectAttendings, selectProgram} from '../../../sync/accountSelectors';
import {CaseSheet} from '../CaseSheet';

export function LatestCases({cases, fellowNames, today}) {
  const attendings = useSelector((state) => selectAttendings(state, selectProgram(state)?.id));
  const surgeons = describeSurgeons(cases, fellowNames, attendings);
  const openScreen = useOpenScreen();
  const [openCase, setOpenCase] = useState(null);

  function openCaseLog() {
    setOpenCase(null);
    openScreen('Fellow', {fellowId: openCase.fellowId});
  }

  return (
    <Section title="Latest cases">
      <RowGroup>
        {cases.map((record, index) => (
          <CaseRow
            key={record.id}
            record={record}
            procedure={record.procedure}
            subtitle={joinDetails(surgeons[index], formatRelativeDate(record.surgeryDate, today))}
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
