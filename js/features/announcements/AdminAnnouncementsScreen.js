import {useApiPages} from '../../api/hooks';
import {Button} from '../../components/controls/Button';
import {Screen} from '../../components/layout/Screen';
import {NextPageButton} from '../../components/lists/NextPageButton';
import {EmptyState} from '../../components/status/EmptyState';
import {QueryContent} from '../../components/status/QueryContent';
import {PostList} from './PostList';

export function AdminAnnouncementsScreen({navigation}) {
  const query = useApiPages('/admin/announcements');
  const createPost = () => navigation.navigate('AnnouncementEditor');
  const editPost = (post) => navigation.navigate('AnnouncementEditor', {announcementId: post.id});
  return (
    <Screen title="Posts" width="full" actions={<Button isCompact label="New post" icon="plus" onPress={createPost} />}>
      <QueryContent query={query}>
        {() =>
          query.items.length > 0 ? (
            <PostList posts={query.items} onEdit={editPost} />
          ) : (
            <EmptyState
              icon="bullhorn-outline"
              title="No posts yet"
              message="Everyone sees a published post under More.">
              <Button label="Write the first post" onPress={createPost} />
            </EmptyState>
          )
        }
      </QueryContent>
      <NextPageButton pages={query} />
    </Screen>
  );
}
