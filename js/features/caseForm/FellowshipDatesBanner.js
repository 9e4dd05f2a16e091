import {useSelector} from 'react-redux';
import {Banner} from '../../components/status/Banner';
import {formatDate} from '../../domain/text/formatting';
import {selectToday} from '../../state/deviceSlice';
import {selectFellowship} from '../../sync/accountSelectors';

/** Explains why a new record cannot be dated today. During the fellowship, it renders nothing. */
export function FellowshipDatesBanner() {
  const today = useSelector(selectToday);
  const {start, lastDate} = useSelector(selectFellowship);
  if (today < start) {
    return <Banner message={`Your fellowship starts on ${formatDate(start)}. You can log from that day.`} />;
  }
  if (today > lastDate) {
    return (
      <Banner message={`Your fellowship ended on ${formatDate(lastDate)}. You can still log work up to that day.`} />
    );
  }
  return null;
}
