import {renderDocument, renderNote, renderSection} from '../reports/reportParts';
import {listJoinedCases} from './logRecords';
import {renderActivityCounts, renderProcedureTable} from './logSections';
import {PAGED_LIST_STYLE} from './pagedList';
import {formatLongDate, formatLongPeriod, resolvePeriod} from './periods';
import {renderActivityList} from './recordLists';

const PURPOSE_NOTE = 'A worksheet to copy from into a year-end or exit survey. It is not the form of any organization.';

const isPaperOrPresentation = ({type}) => type === 'publication' || type === 'presentation';
const isConferenceOrDidactic = ({type}) => type === 'conference' || type === 'didactic';

export const countUntitledWorks = (activities) =>
  activities.filter((activity) => isPaperOrPresentation(activity) && !activity.title).length;

const renderList = (title, activities) =>
  activities.length > 0
    ? renderActivityList(title, activities)
    : renderSection(title, renderNote('None were logged for this period.'));

/** Returns the HTML of the year-end worksheet. `records` are the LogRecords within `range`. */
export function buildWorksheet({fellowName, fellowship, today, range, records}) {
  const period = formatLongPeriod(resolvePeriod(range, fellowship, today, records));
  return renderDocument({
    kind: 'Year-end worksheet',
    title: fellowName,
    period,
    details: [
      ['Program', fellowship.programName],
      ['Period', period],
      ['Prepared', formatLongDate(today)],
    ],
    sections: [
      PAGED_LIST_STYLE,
      renderNote(PURPOSE_NOTE),
      renderSection('Activity totals', renderActivityCounts(records.activities)),
      renderList('Papers and presentations', records.activities.filter(isPaperOrPresentation)),
      renderSection('Procedure totals', [
        renderProcedureTable(listJoinedCases(records)),
        renderNote('These are cases. Injections and lasers that were logged as activities are under Activity totals.'),
      ]),
      renderList('Conferences and didactics', records.activities.filter(isConferenceOrDidactic)),
    ],
  });
}
