import {useState} from 'react';
import {useSelector} from 'react-redux';
import {combineQueries} from '../../api/combineQueries';
import {useApiPages, useApiQuery} from '../../api/hooks';
import {buildStaffCaseColumns} from '../../components/cases/caseColumns';
import {CaseRow} from '../../components/cases/CaseRow';
import {LevelBars} from '../../components/charts/LevelBars';
import {Icon} from '../../components/content/Icon';
import {Text} from '../../components/content/Text';
import {FilterPill} from '../../components/controls/FilterPill';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {Row} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {PagedDayList} from '../../components/lists/PagedDayList';
import {EmptyState} from '../../components/status/EmptyState';
import {getSurgeryDate} from '../../domain/cases/caseFields';
import {sumBy} from '../../domain/collections';
import {formatCount, formatNumber, joinDetails} from '../../domain/text/formatting';
import {CASE_ROLE_LABELS} from '../../domain/text/labels';
import {selectToday} from '../../state/deviceSlice';
import {useIsNarrowLayout} from '../../theme/layout';
import {WaitingBadge} from '../feedback/FeedbackContent';
import {AwaitingConfirmation, isAwaitingConfirmation} from '../feedback/inbox/AwaitingConfirmation';

function WaitingIcon() {
  return (
    <Row accessible role="img" aria-label="Waiting">
      <Icon name="clock-outline" color="warning" />
    </Row>
  );
}

function FeedbackIndicator({record}) {
  const WaitingIndicator = useIsNarrowLayout() ? WaitingIcon : WaitingBadge;
  if (record.zwischLevel) {
    return <LevelBars level={record.zwischLevel} />;
  }
  return record.requestId && <WaitingIndicator />;
}

const COLUMNS = [
  ...buildStaffCaseColumns('Fellow', 'fellowName'),
  {title: 'Feedback', width: 88, renderCell: (record) => <FeedbackIndicator record={record} />},
];

function useOpenCase() {
  const openScreen = useOpenScreen();
  return (record) => openScreen('SupervisedCase', {caseId: record.id});
}

function SupervisedCaseRow({record}) {
  const openCase = useOpenCase();
  return (
    <CaseRow
      record={record}
      procedure={record.procedure}
      onPress={() => openCase(record)}
      subtitle={`${joinDetails(record.fellowName, CASE_ROLE_LABELS[record.role])}\n${record.diagnosis}`}
      subtitleLineCount={3}
      trailing={<FeedbackIndicator record={record} />}
    />
  );
}

const renderRow = (record) => <SupervisedCaseRow record={record} />;

function FellowFilter({fellows, fellowId, onChange}) {
  const selectedFellows = fellows.filter(({id}) => !fellowId || id === fellowId);
  const sumCounts = (field) => sumBy(selectedFellows, (fellow) => fellow[field]);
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

function NoCases() {
  return isAwaitingConfirmation(useApiPages('/feedback/inbox')) ? (
    <AwaitingConfirmation />
  ) : (
    <EmptyState
      title="No cases yet"
      message="Cases appear here when a fellow names you as the attending. Your program director can link other spellings of your name."
    />
  );
}

export function SupervisedCasesScreen() {
  const openCase = useOpenCase();
  const today = useSelector(selectToday);
  const [chosenFellowId, setChosenFellowId] = useState(null);
  const fellowsQuery = useApiQuery('/supervised-fellows');
  const fellows = fellowsQuery.currentData?.items ?? [];
  // A fellow stops being an option when their last case is unlinked.
  const fellowId = fellows.some(({id}) => id === chosenFellowId) ? chosenFellowId : null;
  const casesQuery = useApiPages('/supervised-cases', {query: {fellowId}});
  return (
    <Screen title="Supervised cases" width="full" isScrollable={false}>
      {fellows.length > 0 && <FellowFilter fellows={fellows} fellowId={fellowId} onChange={setChosenFellowId} />}
      <PagedDayList
        key={fellowId}
        listQuery={casesQuery}
        query={combineQueries(casesQuery, fellowsQuery)}
        today={today}
        getDate={getSurgeryDate}
        renderRow={renderRow}
        tableProps={{label: 'Supervised cases', columns: COLUMNS, onPressRow: openCase}}
        emptyState={<NoCases />}
      />
    </Screen>
  );
}
