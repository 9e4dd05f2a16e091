import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Banner} from '../../../components/status/Banner';
import {useTimeout} from '../useTimeout';
import {selectHasPendingUpload, selectPendingConsent} from './scoreSelectors';

// An upload normally finishes within this delay, so the banner does not flash after every game.
const DISPLAY_DELAY_MS = 1500;

function DelayedBanner() {
  const [isVisible, setIsVisible] = useState(false);
  const hasPendingConsent = useSelector(selectPendingConsent) !== null;
  useTimeout(() => setIsVisible(true), DISPLAY_DELAY_MS);
  const message = hasPendingConsent
    ? 'Saved on this device. The boards change once Plana reaches the server.'
    : 'Your score is saved on this device. It uploads once Plana reaches the server.';
  return isVisible && <Banner tone="warning" icon="cloud-upload-outline" message={message} />;
}

export function PendingUploadBanner() {
  return useSelector(selectHasPendingUpload) && <DelayedBanner />;
}
