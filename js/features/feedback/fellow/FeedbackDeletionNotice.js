import {useSelector} from 'react-redux';
import {Banner} from '../../../components/status/Banner';
import {isAnswered} from '../../../domain/feedback/requests';
import {formatCount} from '../../../domain/text/formatting';
import {selectActiveRequests} from './feedbackSelectors';

/** Lists the feedback that is deleted with the cases of `caseIds`. It renders nothing if they have none. */
export function FeedbackDeletionNotice({caseIds}) {
  const deletedIds = new Set(caseIds);
  const requests = useSelector(selectActiveRequests).filter((request) => deletedIds.has(request.caseId));
  const answerCount = requests.filter(isAnswered).length;
  const openCount = requests.length - answerCount;
  const sentences = [
    answerCount > 0 &&
      `The feedback goes too: you and your program director will no longer see ${formatCount(answerCount, 'answer')}.`,
    openCount > 0 && `${formatCount(openCount, 'open feedback request')} will be withdrawn.`,
  ].filter(Boolean);
  return sentences.length > 0 && <Banner tone="warning" message={sentences.join(' ')} />;
}
