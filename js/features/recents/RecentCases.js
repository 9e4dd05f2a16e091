import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {formatRelativeDate, joinDetails} from '../../domain/formatting';
import {selectToday} from '../../state/deviceSlice';
import {selectCases, selectProcedureLookup} from '../../sync/recordSelectors';
import {CaseRow} from '../cases/CaseRow';

/** The latest `caseCount` cases, each with a Repeat button. */
export function RecentCases({caseCount}) {
  const navigation = useNavigation();
  const cases = useSelector(selectCases);
  const getProcedure = useSelector(selectProcedureLookup);
  const today = useSelector(selectToday);
  return (
    <RowGroup>
      {cases.slice(0, caseCount).map((record) => {
        const procedure = getProcedure(record.procedureId);
        // `pop` returns to the form if Recents was opened from it.
        const repeatCase = () => navigation.navigate('LogCase', {repeat: record.id}, {pop: true});
        return (
          <CaseRow
            key={record.id}
            record={record}
            procedure={procedure}
            subtitle={joinDetails(record.diagnosis, formatRelativeDate(record.surgeryDate, today))}
            action={
              <Button
                isCompact
                label="Repeat"
                accessibilityLabel={`Repeat ${procedure.name}`}
                icon="repeat"
                variant="subtle"
                onPress={repeatCase}
              />
            }
            onPress={() => navigation.navigate('CaseDetail', {caseId: record.id})}
          />
        );
      })}
    </RowGroup>
  );
}
