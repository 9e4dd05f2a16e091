import {useSelector} from 'react-redux';
import {CaseRow} from '../../components/cases/CaseRow';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {RowGroup} from '../../components/layout/Card';
import {formatRelativeDate, joinDetails} from '../../domain/text/formatting';
import {selectToday} from '../../state/deviceSlice';
import {selectProcedureLookup} from '../../sync/recordSelectors';
import {RepeatButton} from './RepeatButton';

/** A card of `cases`, each with a Repeat button. */
export function RecentCases({cases}) {
  const openScreen = useOpenScreen();
  const getProcedure = useSelector(selectProcedureLookup);
  const today = useSelector(selectToday);
  return (
    <RowGroup>
      {cases.map((record) => (
        <CaseRow
          key={record.id}
          record={record}
          procedure={getProcedure(record.procedureId)}
          subtitle={joinDetails(record.diagnosis, formatRelativeDate(record.surgeryDate, today))}
          action={<RepeatButton record={record} />}
          onPress={() => openScreen('CaseDetail', {caseId: record.id})}
        />
      ))}
    </RowGroup>
  );
}
