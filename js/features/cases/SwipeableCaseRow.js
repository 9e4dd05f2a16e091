import {memo} from 'react';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {SwipeableRow} from '../../components/lists/SwipeableRow';
import {OwnCaseRow} from './OwnCaseRow';
import {useRowSelection} from './selection/rowSelection';

const RowContent = memo(({record, isSelected, toggleCase, isOpen, onChangeOpenId, onDelete}) => {
  const openScreen = useOpenScreen();
  const actions = [
    {label: 'Repeat', icon: 'repeat', tone: 'brand', onPress: () => openScreen('LogCase', {repeat: record.id})},
    {label: 'Delete', icon: 'trash-can-outline', tone: 'error', onPress: () => onDelete(record.id)},
  ];
  const isSelecting = isSelected !== undefined;
  return (
    <SwipeableRow
      actions={actions}
      isOpen={isOpen && !isSelecting}
      isEnabled={!isSelecting}
      testID={record.id}
      onChangeOpen={(isNowOpen) => onChangeOpenId(isNowOpen ? record.id : null)}>
      {(isSwiped) => <OwnCaseRow record={record} isSwiped={isSwiped} isSelected={isSelected} toggleCase={toggleCase} />}
    </SwipeableRow>
  );
});

/** A row of the Cases list. A change to the selection renders the content of only the row that it affects. */
export function SwipeableCaseRow(props) {
  return <RowContent {...props} {...useRowSelection(props.record.id)} />;
}
