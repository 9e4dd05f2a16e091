import {useCallback} from 'react';
import {useSelector} from 'react-redux';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {omitNullFields} from '../../domain/collections';
import {selectFellowship} from '../../sync/accountSelectors';
import {selectEarlierProgramCaseCount} from '../../sync/figureSelectors';

/** The figures cover only the current program, so a log with an earlier one needs that filter too. */
const selectCountedProgramId = (state) =>
  selectEarlierProgramCaseCount(state) > 0 ? selectFellowship(state).programId : null;

/** Returns `openCases(params)`, which lists the cases behind one of the fellow's counts. See buildCaseFilter. */
export function useOpenCases() {
  const openScreen = useOpenScreen();
  const programId = useSelector(selectCountedProgramId);
  return useCallback(
    (params) => {
      // A null parameter would be the text "null" in the website's URL.
      openScreen('Cases', omitNullFields({...params, programId}));
    },
    [openScreen, programId],
  );
}
