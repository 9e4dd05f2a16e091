import {useState} from 'react';
import {combineQueries} from '../../api/combineQueries';
import {useApiPages, useApiQuery} from '../../api/hooks';
import {EmptyState} from '../../components/EmptyState';
import {FilterPill} from '../../components/FilterPill';
import {Row} from '../../components/Layout';
import {LevelBars} from '../../components/LevelBars';
import {Text} from '../../components/Text';
import {useOpenScreen} from '../../components/useOpenScreen';
import {getSurname} from '../../domain/attendingNames';
import {formatCount, formatNumber, joinDetails} from '../../domain/formatting';
import {CASE_ROLE_LABELS} from '../../domain/labels';
import {CaseRow} from '../cases/CaseRow';
import {WaitingBadge} from '../feedback/FeedbackContent';
import {FilteredListScreen} from '../feedback/FilteredListScreen';
import {SurgeryDayList} from '../feedback/SurgeryDayList';

function FeedbackIndicator({record}) {
  if (record.zwischLevel) {
    return <LevelBars level={record.zwischLevel} />;
  }
  return record.requestId && <WaitingBadge />;
}

function SupervisedCaseRow({record}) {
  const openScreen = useOpenScreen();
  return (
    <CaseRow
      record={record}
      procedure={{name: record.procedureName, category: record.procedureCategory}}
      subtitle={joinDetails(getSurname(record.fellowName), CASE_ROLE_LABELS[record.role], record.diagnosis)}
      trailing={<FeedbackIndicator record={record} />}
      onPress={() => openScreen('SupervisedCase', {caseId: record.id})}
    />
  );
}

const renderRow = (record) => <SupervisedCaseRow record={record} />;

function FellowFilter({fellows, fellowId, onChange}) {
  const selectedFellows = fellows.filter(({id}) => !fellowId || id === fellowId);
  const sumCounts = (field) => selectedFellows.reduce((sum, fellow) => sum + fellow[field], 0);
  const options = fellows.map(({id, name, caseCount}) => ({
    value: id,
    label: name,
    description: formatCount(caseCount, 'case'),
  }));
  return (
    <Row wrap spread>
      <FilterPill label="Fellow" options={options} value={fellowId} onChange={onChange} />
      <Text variant="caption" color="textMuted">
        {joinDetails(formatCount(sumCounts('caseCount'), 'case'), `${formatNumber(sumCounts('primaryCount'))} primary`)}
      </Text>
    </Row>
  );
}

export function SupervisedCasesScreen() {
  const [fellowId, setFellowId] = useState(null);
  const casesQuery = useApiPages('/supervised-cases', {query: {fellowId}});
  const fellowsQuery = useApiQuery('/supervised-fellows');
  const query = combineQueries(casesQuery, fellowsQuery);
  const fellows = fellowsQuery.currentData?.items ?? [];
  return (
    <FilteredListScreen
      title="Supervised cases"
      query={query}
      filters={fellows.length > 0 && <FellowFilter fellows={fellows} fellowId={fellowId} onChange={setFellowId} />}
      isEmpty={casesQuery.items.length === 0}
      emptyState={
        <EmptyState
          title="No cases yet"
          message="Cases appear here when a fellow names you as the attending. Your program director can link other spellings of your name."
        />
      }>
      {() => (
        <SurgeryDayList
          items={casesQuery.items}
          renderRow={renderRow}
          onRefresh={query.refetch}
          onEndReached={casesQuery.loadNextPage}
        />
      )}
    </FilteredListScreen>
  );
}
