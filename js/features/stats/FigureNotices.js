import {Banner} from '../../components/status/Banner';
import {hasLeftEarly} from '../../domain/progress/trainingDays';
import {formatCount, formatDate} from '../../domain/text/formatting';

/** Says why a fellow's figures are paused, fixed at a date, or lower than the length of their log. */
export function FigureNotices({figures: {currentLeave, date}, fellowship, earlierProgramCaseCount = 0}) {
  return (
    <>
      {currentLeave && (
        <Banner
          icon="pause-circle-outline"
          message={`On leave through ${formatDate(currentLeave.end)}. Pace and logging reminders are paused.`}
        />
      )}
      {hasLeftEarly(fellowship) && (
        <Banner message={`Figures are as of ${formatDate(date)}, the last day in the fellowship.`} />
      )}
      {earlierProgramCaseCount > 0 && (
        <Banner
          message={`These figures are for ${fellowship.programName}. Your log also has ${formatCount(earlierProgramCaseCount, 'case')} from an earlier program.`}
        />
      )}
    </>
  );
}
