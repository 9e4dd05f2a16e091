import {Thumbnail} from '../../components/content/Thumbnail';
import {Button} from '../../components/controls/Button';
import {RowGroup} from '../../components/layout/Card';
import {ListRow} from '../../components/lists/ListRow';
import {Badge} from '../../components/status/Badge';
import {Table} from '../../components/tables/Table';
import {TitleCell} from '../../components/tables/TitleCell';
import {formatLocalDate} from '../../domain/text/formatting';
import {useIsWideLayout} from '../../theme/theme';
import {KIND_ICONS, KIND_LABELS} from './announcementKinds';

const describeStatus = ({publishedAt}) => (publishedAt ? `Published ${formatLocalDate(publishedAt)}` : 'Draft');

function PostThumbnail({post: {kind, publishedAt}}) {
  return <Thumbnail icon={KIND_ICONS[kind]} tone={publishedAt ? 'brand' : 'warning'} />;
}

function buildColumns(onEdit) {
  return [
    {
      title: 'Post',
      flex: 1,
      isRowHeader: true,
      renderCell: (post) => (
        <TitleCell
          leading={<PostThumbnail post={post} />}
          title={post.title}
          subtitle={post.body}
          subtitleLineCount={1}
        />
      ),
    },
    {title: 'Appears in', width: 132, renderCell: ({kind}) => KIND_LABELS[kind]},
    {
      title: 'Published',
      width: 104,
      renderCell: ({publishedAt}) =>
        publishedAt ? formatLocalDate(publishedAt) : <Badge label="Draft" tone="warning" />,
    },
    {
      title: 'Actions',
      width: 60,
      renderCell: (post) => (
        <Button
          isCompact
          label="Edit"
          accessibilityLabel={`Edit ${post.title}`}
          variant="subtle"
          onPress={() => onEdit(post)}
        />
      ),
    },
  ];
}

/** The app team's drafts and published posts: a table in the wide layout, and rows otherwise. */
export function PostList({posts, onEdit}) {
  const isWide = useIsWideLayout();
  if (isWide) {
    return <Table label="Posts" columns={buildColumns(onEdit)} records={posts} />;
  }
  return (
    <RowGroup>
      {posts.map((post) => (
        <ListRow
          key={post.id}
          leading={<PostThumbnail post={post} />}
          title={post.title}
          subtitle={`${KIND_LABELS[post.kind]}\n${describeStatus(post)}`}
          onPress={() => onEdit(post)}
        />
      ))}
    </RowGroup>
  );
}
