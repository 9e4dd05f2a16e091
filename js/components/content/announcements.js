import {NavigationContext} from '@react-navigation/native';
import {createContext, useContext, useEffect, useEffectEvent, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

/** True for content that is mounted but concealed, which a screen reader must not announce. */
export const AnnouncementsMutedContext = createContext(false);

/**
 * Reads `message` to a phone's screen reader whenever `trigger` changes, unless the screen is hidden.
 * It does nothing on the website, where the browser announces live regions.
 */
export function useAnnouncement(message, {trigger = message, isAnnouncedOnMount = false}) {
  const isMuted = useContext(AnnouncementsMutedContext);
  const navigation = useContext(NavigationContext);
  const previousTriggerRef = useRef(isAnnouncedOnMount ? null : trigger);

  const announceMessage = useEffectEvent(() => {
    if (message && !isMuted && (navigation?.isFocused() ?? true)) {
      // VoiceOver drops an unqueued announcement while it reads the control that was just pressed.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true});
    }
  });

  useEffect(() => {
    if (trigger !== previousTriggerRef.current) {
      previousTriggerRef.current = trigger;
      announceMessage();
    }
  }, [trigger]);
}
