import {useState} from 'react';
import {useApiQuery} from '../../api/hooks';
import {Columns} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {QueryContent} from '../../components/status/QueryContent';
import {SkeletonCard} from '../../components/status/Skeleton';
import {POST_PATH, PostEditor} from './PostEditor';

const NEW_POST = {kind: 'announcement', title: '', body: '', publishedAt: null};

const SKELETON = (
  <Columns>
    <SkeletonCard height={320} />
    <SkeletonCard />
  </Columns>
);

/** Edits the post of the `announcementId` parameter, or a new post without it. */
export function AnnouncementEditorScreen({route}) {
  const announcementId = route.params?.announcementId;
  const query = useApiQuery(POST_PATH, {path: {announcementId}}, {skip: !announcementId});
  // The form keeps the first response, so that a later refetch cannot interrupt typing.
  const [post, setPost] = useState(announcementId ? null : NEW_POST);
  if (!post && query.isSuccess && !query.isFetching) {
    setPost(query.currentData);
  }

  if (post) {
    return <PostEditor post={post} />;
  }
  return (
    <Screen title="Edit post" width="full">
      <QueryContent query={query} skeleton={SKELETON}>
        {() => SKELETON}
      </QueryContent>
    </Screen>
  );
}
