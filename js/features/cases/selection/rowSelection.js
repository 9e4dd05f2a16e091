import {createContext, useContext} from 'react';
import {Icon} from '../../../components/content/Icon';

/** A useSelection result. Rows outside a provider cannot be selected. */
export const SelectionContext = createContext(null);

/** Returns `{isSelected, toggleCase}`. `isSelected` is undefined until a selection starts. */
export function useRowSelection(caseId) {
  const selection = useContext(SelectionContext);
  return {isSelected: selection?.selectedIds?.has(caseId), toggleCase: selection?.toggleCase};
}

/** Returns the props with which a long press on a row starts a selection, and the row then acts as a checkbox. */
export function buildSelectionProps(caseId, isSelected, toggleCase) {
  const toggleRow = toggleCase && (() => toggleCase(caseId));
  const checkboxProps = isSelected !== undefined && {role: 'checkbox', 'aria-checked': isSelected, onPress: toggleRow};
  // Without `onLongPress` on the checkbox, the release of the first long press would count as a press.
  return {onLongPress: toggleRow, ...checkboxProps};
}

export function SelectionMark({isSelected}) {
  return (
    <Icon
      name={isSelected ? 'check-circle' : 'circle-outline'}
      size={24}
      color={isSelected ? 'primary' : 'chartNeutral'}
    />
  );
}
