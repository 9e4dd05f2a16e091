import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsOnline} from '../../../state/deviceSlice';
import {syncScores} from './scoreActions';

/** Loads the scores and consent that the user set on other devices, on mount and on reconnection. */
export function useScoreSync() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  useEffect(() => {
    if (isOnline) {
      dispatch(syncScores());
    }
  }, [dispatch, isOnline]);
}
