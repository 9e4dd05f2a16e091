import {ALL_DATES} from '../js/domain/calendar/dateRanges';
import {buildCohortReport} from '../js/domain/reports/cohortReport';
import {buildReviewReport} from '../js/domain/reports/reviewReport';
import {buildOperationView} from './fixtures';
import {buildFellowLog, buildHistory, PROGRESS_CONTEXT} from './oversightFixtures';

const MAYA_LOG = buildFellowLog('Maya Raman', {procedures: {PPV: [25], 'Scleral buckle': [20]}});
export const ANSWER = {
  ...buildOperationView('PPV'),
  surgeryDate: '2026-12-10',
  attendingName: 'Luis Muñoz',
  zwischLevel: 'passive_help',
  comment: 'Controlled peel.',
};
const EARLIER_ANSWER = {...ANSWER, surgeryDate: '2026-07-10', zwischLevel: 'show_and_tell', comment: 'Watch first.'};

export const removeTags = (html) => html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');

export function buildCohortHtml({log = MAYA_LOG, logs = [log], range = ALL_DATES} = {}) {
  return buildCohortReport({...PROGRESS_CONTEXT, programName: 'Lakeside', logs}, range);
}

export function buildReviewHtml({
  log = MAYA_LOG,
  answers = [ANSWER, EARLIER_ANSWER],
  range = ALL_DATES,
  ...context
} = {}) {
  return buildReviewReport({...PROGRESS_CONTEXT, ...context, log, history: buildHistory(log), answers}, range);
}
