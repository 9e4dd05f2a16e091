import {useEffect, useState} from 'react';
import {useApiMutation, useApiPages} from '../../api/hooks';
import {EmptyState} from '../../components/EmptyState';
import {NextPageButton} from '../../components/NextPageButton';
import {PillGroup} from '../../components/Pill';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {SkeletonCard} from '../../components/Skeleton';
import {listOptions} from '../../domain/labels';
import {AnnouncementCard, KIND_ICONS, KIND_LABELS} from './AnnouncementCard';

const EMPTY_MESSAGES = {
  announcement: 'News from the Plana team will appear here.',
  whats_new: 'New features will be described here.',
};

// If the request fails, the posts stay unread and the next visit tries again.
const ignoreFailure = () => {};

function AnnouncementList({query, kind}) {
  const [markRead] = useApiMutation('POST', '/announcements/{announcementId}/read');
  // A post keeps its mark for this visit, although the server already counts it as read.
  const [markedIds, setMarkedIds] = useState([]);

  useEffect(() => {
    const unreadIds = query.items.filter((item) => item.isUnread).map((item) => item.id);
    if (unreadIds.length > 0) {
      setMarkedIds((ids) => [...ids, ...unreadIds]);
      markRead({params: {path: {announcementId: unreadIds[0]}}}).catch(ignoreFailure);
    }
  }, [query.items, markRead]);

  if (query.items.length === 0) {
    return <EmptyState icon={KIND_ICONS[kind]} title="Nothing yet" message={EMPTY_MESSAGES[kind]} />;
  }
  return (
    <>
      {query.items.map((item) => (
        <AnnouncementCard key={item.id} announcement={item} isUnread={item.isUnread || markedIds.includes(item.id)} />
      ))}
      <NextPageButton query={query} />
    </>
  );
}

export function AnnouncementsScreen({navigation, route}) {
  const kind = route.params?.kind === 'whats_new' ? 'whats_new' : 'announcement';
  const query = useApiPages('/announcements', {query: {kind}});
  return (
    <Screen title="From the Plana team" onRefresh={query.refetch}>
      <PillGroup
        label="Show"
        options={listOptions(KIND_LABELS)}
        value={kind}
        onChange={(value) => navigation.setParams({kind: value})}
      />
      <QueryContent query={query} skeleton={<SkeletonCard />}>
        {() => <AnnouncementList query={query} kind={kind} />}
      </QueryContent>
    </Screen>
  );
}
