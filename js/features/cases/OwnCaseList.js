import {useDispatch, useSelector} from 'react-redux';
import {DayGroupedList} from '../../components/DayGroupedList';
import {formatCount} from '../../domain/formatting';
import {selectToday} from '../../state/deviceSlice';
import {requestSync} from '../../sync/syncEngine';
import {OwnCaseRow} from './OwnCaseRow';

const getSurgeryDate = (record) => record.surgeryDate;
const describeDay = (cases) => formatCount(cases.length, 'case');
const renderRow = (record) => <OwnCaseRow record={record} />;

export function OwnCaseList({cases, ...props}) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  return (
    <DayGroupedList
      items={cases}
      today={today}
      getDate={getSurgeryDate}
      describeDay={describeDay}
      renderRow={renderRow}
      onRefresh={() => dispatch(requestSync())}
      {...props}
    />
  );
}
