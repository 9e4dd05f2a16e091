import {useDispatch} from 'react-redux';
import {useToast} from '../status/Toast';
import {useAsyncAction} from './useAsyncAction';

/** Returns `showUndoToast(message, undoAction)`, whose Undo button dispatches `undoAction`. */
export function useUndoToast() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [undoChange] = useAsyncAction(dispatch);
  return (message, undoAction) => showToast({message, action: {label: 'Undo', onPress: () => undoChange(undoAction)}});
}
