import {memo} from 'react';
import {useStableCallback} from '../hooks/useStableCallback';

/** React's memo, for a control whose `onPress` is a new function in each render of its parent. */
export function memoizeControl(Control) {
  const MemoizedControl = memo(Control);
  return function StableControl({onPress, ...props}) {
    const handlePress = useStableCallback(onPress);
    return <MemoizedControl {...props} onPress={onPress && handlePress} />;
  };
}
