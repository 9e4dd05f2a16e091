import {StyleSheet} from 'react-native';
import {Icon} from '../../../components/content/Icon';
import {Text} from '../../../components/content/Text';
import {useOpenScreen} from '../../../components/hooks/useOpenScreen';
import {Card, RowGroup} from '../../../components/layout/Card';
import {GradientBackground} from '../../../components/layout/GradientBackground';
import {Stack} from '../../../components/layout/Layout';
import {Section} from '../../../components/layout/Section';
import {ListRow} from '../../../components/lists/ListRow';
import {formatCount} from '../../../domain/text/formatting';
import {usePermission} from '../../../session/usePermission';
import {useIsNarrowLayout} from '../../../theme/layout';
import {useIsWideLayout} from '../../../theme/theme';

const MAX_QUOTED_NAME_COUNT = 2;

/** A name here can be linked: its attending may have returned the request, or may have no account. */
function describeUnroutedNames(names) {
  const quotedNames = names.map((name) => `“${name}”`);
  const subjects = names.length > MAX_QUOTED_NAME_COUNT ? [quotedNames[0], `${names.length - 1} others`] : quotedNames;
  return `Logged with ${subjects.join(' and ')}`;
}

function UnroutedRequestsCard({requestCount, names, onPress}) {
  const hasIcon = !useIsNarrowLayout();
  return (
    <Card onPress={onPress} style={styles.card}>
      <GradientBackground />
      {hasIcon && <Icon name="call-split" color="onGradient" />}
      <Stack fill gap="none">
        <Text weight="semibold" color="onGradient">
          {formatCount(requestCount, 'request needs', 'requests need')} an attending
        </Text>
        <Text variant="caption" color="onGradientMuted">
          {describeUnroutedNames(names)}
        </Text>
      </Stack>
      <Icon name="chevron-right" color="onGradient" />
    </Card>
  );
}

/** Links to the user's open tasks. A director's inbox is listed even when it is empty. */
export function TaskShortcuts({tasks}) {
  const {unroutedRequestCount, unroutedNames, facultyAdmissionCount, joinRequestCount, inboxCount} = tasks;
  const openScreen = useOpenScreen();
  const isWide = useIsWideLayout();
  const hasInbox = usePermission('answer_feedback');
  const shortcuts = [
    ...tasks.signOffRequests.map(({id, fellowName}) => ({
      key: id,
      screenName: 'SignOff',
      params: {requestId: id},
      icon: 'draw-pen',
      title: `Sign ${fellowName}’s log`,
    })),
    joinRequestCount > 0 && {
      screenName: 'JoinRequests',
      icon: 'account-plus-outline',
      title: `${formatCount(joinRequestCount, 'person wants', 'people want')} to join`,
    },
    facultyAdmissionCount > 0 && {
      screenName: 'Attendings',
      icon: 'account-check-outline',
      title: `${formatCount(facultyAdmissionCount, 'new attending')} to confirm`,
    },
    hasInbox && {
      screenName: 'Inbox',
      icon: 'inbox-outline',
      title: inboxCount > 0 ? `${formatCount(inboxCount, 'request')} in your inbox` : 'Your inbox is clear',
    },
  ].filter(Boolean);

  if (unroutedRequestCount === 0 && shortcuts.length === 0) {
    return null;
  }
  const cards = (
    <>
      {unroutedRequestCount > 0 && (
        <UnroutedRequestsCard
          requestCount={unroutedRequestCount}
          names={unroutedNames}
          onPress={() => openScreen('Attendings')}
        />
      )}
      {shortcuts.length > 0 && (
        <RowGroup>
          {shortcuts.map(({screenName, key = screenName, params, icon, title}) => (
            <ListRow key={key} icon={icon} title={title} onPress={() => openScreen(screenName, params)} />
          ))}
        </RowGroup>
      )}
    </>
  );
  // The heading aligns the cards with those of the next column.
  return isWide ? <Section title="For you">{cards}</Section> : cards;
}

const styles = StyleSheet.create({card: {flexDirection: 'row', alignItems: 'center', overflow: 'hidden'}});
