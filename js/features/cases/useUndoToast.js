import {useDispatch} from 'react-redux';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {useToast} from '../../components/status/Toast';

/** Returns `showUndoToast(message, undoAction)`, whose Undo button dispatches `undoAction`. */
export function useUndoToast() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [undoChange] = useAsyncAction(dispatch);
  return (message, undoAction) => showToast({message, action: {label: 'Undo', onPress: () => undoChange(undoAction)}});
}
