import {useSelector} from 'react-redux';
import {LevelBars} from '../../../components/charts/LevelBars';
import {Thumbnail} from '../../../components/content/Thumbnail';
import {useOpenScreen} from '../../../components/hooks/useOpenScreen';
import {RowGroup} from '../../../components/layout/Card';
import {ListRow} from '../../../components/lists/ListRow';
import {getSurname} from '../../../domain/text/attendingNames';
import {formatCount} from '../../../domain/text/formatting';
import {ZWISCH_LEVEL_LABELS} from '../../../domain/text/labels';
import {selectCanRequestFeedback, selectLatestAnswer, selectOpenRequests} from './feedbackSelectors';

function describeAnswer({attendingName, zwischLevel, comment, procedure}) {
  const levelLabel = ZWISCH_LEVEL_LABELS[zwischLevel];
  return {
    leading: (
      <Thumbnail>
        <LevelBars level={zwischLevel} barWidth={5} />
      </Thumbnail>
    ),
    title: attendingName ? `Dr. ${getSurname(attendingName)}: ${levelLabel}` : levelLabel,
    subtitle: comment ?? procedure.name,
  };
}

function describeOpenRequests(requestCount) {
  if (requestCount === 0) {
    return {
      leading: <Thumbnail icon="message-text-outline" />,
      title: 'No feedback yet',
      subtitle: 'Ask your attending when you log a case',
    };
  }
  return {
    leading: <Thumbnail icon="clock-outline" tone="warning" />,
    title: 'Waiting for feedback',
    subtitle: formatCount(requestCount, 'open request'),
  };
}

/** The latest answer, or else the pending requests. It is hidden while feedback is off and there is neither. */
export function LatestFeedbackCard() {
  const openScreen = useOpenScreen();
  const answer = useSelector(selectLatestAnswer);
  const openRequestCount = useSelector((state) => (answer ? null : selectOpenRequests(state).length));
  const canRequest = useSelector(selectCanRequestFeedback);
  if (!answer && openRequestCount === 0 && !canRequest) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        {...(answer ? describeAnswer(answer) : describeOpenRequests(openRequestCount))}
        subtitleLineCount={2}
        onPress={() => openScreen('CaseFeedback')}
      />
    </RowGroup>
  );
}
