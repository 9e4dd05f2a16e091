// The cached responses of GET /me and GET /catalog. Both exist whenever a user is signed in.
import {createSelector} from '@reduxjs/toolkit';
import {indexById} from '../domain/collections';
import {selectUserValue} from '../storage/userValues';
import {upgradeProcedure} from './storedFormats';
import {ACCOUNT_KEY, CATALOG_KEY} from './valueKeys';

const EMPTY_CATALOG = {procedures: [], locations: [], attendings: [], requirements: []};

/** @returns {import('../api/types').Schemas['Account'] | undefined} */
export const selectAccount = (state) => selectUserValue(state, ACCOUNT_KEY);

export const selectProgram = (state) => selectAccount(state)?.program;

export const selectFellowship = (state) => selectAccount(state)?.fellowship;

/** Returns the fellowship that limits the dates of a record in `programId`. It defaults to the current one. */
export const selectProgramFellowship = (state, programId) =>
  selectAccount(state)?.earlierFellowships?.find((earlier) => earlier.programId === programId) ??
  selectFellowship(state);

/** @returns {import('../api/types').Schemas['Catalog']} */
export const selectCatalog = createSelector(
  [(state) => selectUserValue(state, CATALOG_KEY) ?? EMPTY_CATALOG],
  (catalog) => ({...catalog, procedures: catalog.procedures.map(upgradeProcedure)}),
);

export const selectLocationsById = createSelector([selectCatalog], (catalog) => indexById(catalog.locations));

export const selectAttendingsById = createSelector([selectCatalog], (catalog) => indexById(catalog.attendings));

const getProgramId = (_state, programId) => programId;

export const selectActiveLocations = createSelector([selectCatalog, getProgramId], (catalog, programId) =>
  catalog.locations.filter((location) => location.programId === programId && !location.archived),
);

export const selectAttendings = createSelector([selectCatalog, getProgramId], (catalog, programId) =>
  catalog.attendings.filter((attending) => attending.programId === programId),
);

export const selectRequirements = createSelector([selectCatalog, getProgramId], (catalog, programId) =>
  catalog.requirements.filter((requirement) => requirement.programId === programId),
);
