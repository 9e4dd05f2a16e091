import {useEffect, useState} from 'react';
import {useApiPages} from '../../api/hooks';
import {PillGroup} from '../../components/controls/Pill';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {Screen} from '../../components/layout/Screen';
import {NextPageButton} from '../../components/lists/NextPageButton';
import {EmptyState} from '../../components/status/EmptyState';
import {QueryContent} from '../../components/status/QueryContent';
import {SkeletonCard} from '../../components/status/Skeleton';
import {AnnouncementCard} from './AnnouncementCard';
import {KIND_ICONS, KIND_OPTIONS} from './announcementKinds';

const EMPTY_MESSAGES = {
  announcement: 'News from the Plana team will appear here.',
  whats_new: 'New features will be described here.',
};

const SKELETON = (
  <>
    <SkeletonCard height={88} />
    <SkeletonCard height={88} />
  </>
);

// If the request fails, the posts stay unread and the next visit tries again.
const ignoreFailure = () => {};

function AnnouncementList({query, kind}) {
  const markRead = useApiMutation('POST', '/announcements/{announcementId}/read');
  // A post keeps its New badge for this visit, although the server already counts it as read.
  const [badgedIds, setBadgedIds] = useState([]);

  useEffect(() => {
    const unreadIds = query.items.filter((item) => item.isUnread).map((item) => item.id);
    if (unreadIds.length > 0) {
      setBadgedIds((ids) => [...ids, ...unreadIds]);
      markRead({path: {announcementId: unreadIds[0]}}).catch(ignoreFailure);
    }
  }, [query.items, markRead]);

  if (query.items.length === 0) {
    return <EmptyState icon={KIND_ICONS[kind]} title="Nothing yet" message={EMPTY_MESSAGES[kind]} />;
  }
  return (
    <>
      {query.items.map((item) => (
        <AnnouncementCard key={item.id} announcement={item} isUnread={item.isUnread || badgedIds.includes(item.id)} />
      ))}
      <NextPageButton pages={query} />
    </>
  );
}

export function AnnouncementsScreen({navigation, route}) {
  const kind = route.params?.kind === 'whats_new' ? 'whats_new' : 'announcement';
  const query = useApiPages('/announcements', {query: {kind}});
  return (
    <Screen title="Plana news" onRefresh={query.refetch}>
      <PillGroup
        label="Show"
        options={KIND_OPTIONS}
        value={kind}
        onChange={(value) => navigation.setParams({kind: value})}
      />
      <QueryContent query={query} skeleton={SKELETON}>
        {() => <AnnouncementList query={query} kind={kind} />}
      </QueryContent>
    </Screen>
  );
}
