import {useSelector} from 'react-redux';
import {useApiQuery} from '../../../api/hooks';
import {Thumbnail} from '../../../components/content/Thumbnail';
import {useIsScreenFocused} from '../../../components/hooks/useIsScreenFocused';
import {useOpenScreen} from '../../../components/hooks/useOpenScreen';
import {RowGroup} from '../../../components/layout/Card';
import {ListRow} from '../../../components/lists/ListRow';
import {formatLongDate} from '../../../domain/documents/periods';
import {selectToday} from '../../../state/deviceSlice';
import {selectAccount} from '../../../sync/accountSelectors';
import {selectFellowshipCases} from '../../../sync/figureSelectors';

const PERSONAL_ADDRESS = /@(gmail|icloud|me|outlook|hotmail|live|yahoo|aol|proton|protonmail)\.(com|me)$/;

/** A signature counts only if it reaches the latest case. `lists` is undefined while loading and offline. */
function getSignOffRowProps(lists, {programId, lastDate}, latestCaseDate, today) {
  const ending = `Your fellowship ${today > lastDate ? 'ended' : 'ends'} on ${formatLongDate(lastDate)}`;
  if (!lists) {
    return {icon: 'check-decagram-outline', title: 'Signed log', subtitle: ending};
  }
  const request = lists.requests.find((item) => item.programId === programId);
  if (request) {
    return request.declineReason === null
      ? {icon: 'clock-outline', title: 'Your log is waiting for a signature', subtitle: ending}
      : {icon: 'alert-outline', tone: 'warning', title: 'Your log wasn’t signed', subtitle: 'See why, and ask again'};
  }
  const signedLog = lists.signedLogs.find(
    (item) => item.programId === programId && item.status === 'valid' && item.endDate >= latestCaseDate,
  );
  return signedLog
    ? {
        icon: 'check-decagram',
        tone: 'success',
        title: 'Your signed log',
        subtitle: `Signed by ${signedLog.signerName}`,
      }
    : {
        icon: 'check-decagram-outline',
        title: 'Get your log signed',
        subtitle: `${ending}. Hospitals will ask for your log.`,
      };
}

/** What a fellow should do before leaving, and needs afterwards. */
export function GraduationCard() {
  const openScreen = useOpenScreen();
  const today = useSelector(selectToday);
  const {user, fellowship} = useSelector(selectAccount);
  const latestCaseDate = useSelector((state) => selectFellowshipCases(state)[0]?.surgeryDate ?? fellowship.start);
  // `data` keeps the last result while the query is skipped, and each return to the screen requests it again.
  const {data: lists} = useApiQuery('/signed-logs', undefined, {skip: !useIsScreenFocused()});
  const {icon, tone, title, subtitle} = getSignOffRowProps(lists, fellowship, latestCaseDate, today);
  return (
    <RowGroup>
      <ListRow
        leading={<Thumbnail icon={icon} tone={tone} />}
        label={title}
        title={title}
        subtitle={subtitle}
        onPress={() => openScreen('SignedLog')}
      />
      {!PERSONAL_ADDRESS.test(user.email) && (
        <ListRow
          leading={<Thumbnail icon="email-outline" />}
          label="Use a personal email address"
          title="Use a personal email address"
          subtitle="If a work address closes, you can’t reset your password"
          onPress={() => openScreen('Profile')}
        />
      )}
    </RowGroup>
  );
}
