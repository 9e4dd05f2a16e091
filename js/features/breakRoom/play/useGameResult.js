import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {getErrorMessage, logError} from '../../../api/ApiError';
import {saveScore} from '../scores/scoreActions';
import {selectBestScore} from '../scores/scoreSelectors';

/** Returns `[result, saveResult]`. After `saveResult(finalState)`, `result` is `{finalState, isNewBest, saveError}`. */
export function useGameResult(gameId) {
  const dispatch = useDispatch();
  const bestScore = useSelector((state) => selectBestScore(state, gameId));
  const [result, setResult] = useState(null);

  async function saveResult(finalState) {
    const outcome = {finalState, isNewBest: finalState.score > bestScore};
    setResult(outcome);
    try {
      await dispatch(saveScore(gameId, finalState.score));
    } catch (error) {
      logError(error);
      setResult({...outcome, saveError: getErrorMessage(error)});
    }
  }

  return [result, saveResult];
}
