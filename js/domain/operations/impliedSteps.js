import {sortStepKeys} from './steps';
import {listProcedureTerms} from './vocabulary/procedureTerms';

/** Returns the keys of the steps that are part of `procedure` itself, such as the buckle of PPV + SB. */
export const listImpliedStepKeys = (procedure) => sortStepKeys(listProcedureTerms(procedure));
