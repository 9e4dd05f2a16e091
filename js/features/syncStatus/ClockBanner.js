import moment from 'moment';
import {useSelector} from 'react-redux';
import {Banner} from '../../components/status/Banner';
import {selectClockOffsetMs} from '../../sync/syncSlice';

/** Renders nothing unless the device's clock disagrees with the server's. */
export function ClockBanner() {
  const offsetMs = useSelector(selectClockOffsetMs);
  if (offsetMs === 0) {
    return null;
  }
  const offset = `${moment.duration(offsetMs).humanize()} ${offsetMs > 0 ? 'ahead' : 'behind'}`;
  const message = `This device’s clock is about ${offset}, so new cases may get the wrong date. Set its date and time automatically.`;
  return <Banner tone="warning" icon="clock-alert-outline" message={message} />;
}
