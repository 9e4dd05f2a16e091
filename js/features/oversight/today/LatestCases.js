import {useState} from 'react';
import {useSelector} from 'react-redux';
import {CaseRow} from '../../../components/cases/CaseRow';
import {CaseSheet} from '../../../components/cases/CaseSheet';
import {RoleBadge} from '../../../components/cases/RoleBadge';
import {Button} from '../../../components/controls/Button';
import {useOpenScreen} from '../../../components/hooks/useOpenScreen';
import {RowGroup} from '../../../components/layout/Card';
import {Section} from '../../../components/layout/Section';
import {EmptyState} from '../../../components/status/EmptyState';
import {formatRelativeDate, joinDetails} from '../../../domain/text/formatting';
import {CASE_ROLE_LABELS} from '../../../domain/text/labels';
import {describeSurgeons} from '../../../domain/text/surgeonNames';
import {selectAttendings, selectProgram} from '../../../sync/accountSelectors';
import {useIsNarrowLayout} from '../../../theme/layout';

/** A narrow row has no room for a badge, so its role is in the subtitle. */
function LatestCaseRow({record, surgeons, today, onPress}) {
  const date = formatRelativeDate(record.surgeryDate, today);
  const detailProps = useIsNarrowLayout()
    ? {subtitle: `${surgeons}\n${joinDetails(CASE_ROLE_LABELS[record.role], date)}`, trailing: null}
    : {subtitle: joinDetails(surgeons, date), trailing: <RoleBadge role={record.role} />};
  return (
    <CaseRow record={record} procedure={record.procedure} subtitleLineCount={3} onPress={onPress} {...detailProps} />
  );
}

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
          <LatestCaseRow
            key={record.id}
            record={record}
            surgeons={surgeons[index]}
            today={today}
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
