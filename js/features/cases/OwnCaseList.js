import {memo, useCallback, useEffect, useRef, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {DayGroupedList} from '../../components/lists/DayGroupedList';
import {getSurgeryDate} from '../../domain/cases/caseFields';
import {formatCount} from '../../domain/text/formatting';
import {usePermission} from '../../session/usePermission';
import {selectToday} from '../../state/deviceSlice';
import {requestSync} from '../../sync/syncEngine';
import {useIsTableLayout} from '../../theme/layout';
import {NoMatchingCases} from './CaseFilterBar';
import {DeleteCasesSheet} from './DeleteCasesSheet';
import {OwnCaseRow} from './OwnCaseRow';
import {SwipeableCaseRow} from './SwipeableCaseRow';
import {CaseTable} from './table/CaseTable';
import {SELECTION_COLUMN, SYNC_COLUMN} from './table/columns';

const describeDay = (cases) => formatCount(cases.length, 'case');
const renderReadOnlyRow = (record) => <OwnCaseRow record={record} />;

function DayList({cases, ...props}) {
  const today = useSelector(selectToday);
  const canLog = usePermission('log_cases');
  const [openId, setOpenId] = useState(null);
  const [idToDelete, setIdToDelete] = useState(null);
  const renderRow = useCallback(
    (record) => (
      <SwipeableCaseRow
        record={record}
        isOpen={record.id === openId}
        onChangeOpenId={setOpenId}
        onDelete={setIdToDelete}
      />
    ),
    [openId],
  );
  return (
    <>
      <DayGroupedList
        items={cases}
        today={today}
        getDate={getSurgeryDate}
        describeDay={describeDay}
        renderRow={canLog ? renderRow : renderReadOnlyRow}
        {...props}
      />
      {idToDelete && <DeleteCasesSheet caseIds={[idToDelete]} onDismiss={() => setIdToDelete(null)} />}
    </>
  );
}

/** The `cases` that match `filter`. A new filter scrolls the list to its top. */
export const OwnCaseList = memo(({cases, filter, isSelecting}) => {
  const dispatch = useDispatch();
  const isTable = useIsTableLayout();
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [filter]);

  const listProps = {
    ref: listRef,
    cases,
    ListEmptyComponent: NoMatchingCases,
    onRefresh: () => dispatch(requestSync()),
  };
  return isTable ? (
    <CaseTable lastColumn={isSelecting ? SELECTION_COLUMN : SYNC_COLUMN} {...listProps} />
  ) : (
    <DayList {...listProps} />
  );
});
