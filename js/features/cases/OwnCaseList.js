import {memo, useEffect, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {DayGroupedList} from '../../components/lists/DayGroupedList';
import {getSurgeryDate} from '../../domain/cases/caseFields';
import {formatCount} from '../../domain/text/formatting';
import {selectToday} from '../../state/deviceSlice';
import {requestSync} from '../../sync/syncEngine';
import {useIsTableLayout} from '../../theme/layout';
import {NoMatchingCases} from './CaseFilterBar';
import {OwnCaseRow} from './OwnCaseRow';
import {CaseTable} from './table/CaseTable';
import {SYNC_COLUMN} from './table/columns';

const describeDay = (cases) => formatCount(cases.length, 'case');
const renderRow = (record) => <OwnCaseRow record={record} />;

/** The `cases` that match `filter`. A new filter scrolls the list to its top. */
export const OwnCaseList = memo(({cases, filter}) => {
  const dispatch = useDispatch();
  const isTable = useIsTableLayout();
  const today = useSelector(selectToday);
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [filter]);

  const listProps = {ref: listRef, ListEmptyComponent: NoMatchingCases, onRefresh: () => dispatch(requestSync())};
  if (isTable) {
    return <CaseTable cases={cases} lastColumn={SYNC_COLUMN} {...listProps} />;
  }
  return (
    <DayGroupedList
      items={cases}
      today={today}
      getDate={getSurgeryDate}
      describeDay={describeDay}
      renderRow={renderRow}
      {...listProps}
    />
  );
});
