import {Text} from '../../components/content/Text';
import {Thumbnail} from '../../components/content/Thumbnail';
import {Row, Stack} from '../../components/layout/Layout';
import {MessageCard} from '../../components/status/MessageCard';
import {Table} from '../../components/tables/Table';
import {TitleCell} from '../../components/tables/TitleCell';
import {formatLocalDate} from '../../domain/text/formatting';
import {useIsWideLayout} from '../../theme/theme';
import {RequestStatusBadge} from './RequestStatusBadge';

const KINDS = {
  export: {label: 'Data copy', icon: 'folder-zip-outline', tone: 'brand'},
  delete: {label: 'Deletion', icon: 'account-remove-outline', tone: 'error'},
};

const getAccountLabel = ({email}) => email ?? 'Deleted account';

function KindThumbnail({kind}) {
  return <Thumbnail icon={KINDS[kind].icon} tone={KINDS[kind].tone} />;
}

function buildColumns(isDone) {
  return [
    {
      title: 'Request',
      flex: 1,
      isRowHeader: true,
      renderCell: (request) => (
        <TitleCell
          leading={<KindThumbnail kind={request.kind} />}
          title={getAccountLabel(request)}
          subtitle={KINDS[request.kind].label}
        />
      ),
    },
    {title: 'Requested', width: 100, renderCell: ({createdAt}) => formatLocalDate(createdAt)},
    {title: 'Due', width: 100, renderCell: ({dueAt}) => formatLocalDate(dueAt)},
    isDone
      ? {title: 'Finished', width: 100, renderCell: ({completedAt}) => formatLocalDate(completedAt)}
      : {title: 'Status', width: 100, renderCell: (request) => <RequestStatusBadge request={request} />},
  ];
}

function RequestCard({request}) {
  const {kind, createdAt, dueAt, completedAt} = request;
  return (
    <MessageCard leading={<KindThumbnail kind={kind} />} title={KINDS[kind].label} message={getAccountLabel(request)}>
      <Row spread wrap>
        <Stack gap="none">
          <Text variant="caption" weight="semibold">
            {completedAt ? `Finished ${formatLocalDate(completedAt)}` : `Due ${formatLocalDate(dueAt)}`}
          </Text>
          <Text variant="caption" color="textMuted">
            Requested {formatLocalDate(createdAt)}
          </Text>
          {completedAt && (
            <Text variant="caption" color="textMuted">
              Was due {formatLocalDate(dueAt)}
            </Text>
          )}
        </Stack>
        <RequestStatusBadge request={request} />
      </Row>
    </MessageCard>
  );
}

/** A table in the wide layout, and cards otherwise. `isDone` is whether `requests` are the finished ones. */
export function PrivacyRequestList({requests, isDone}) {
  const isWide = useIsWideLayout();
  if (isWide) {
    return <Table label="Privacy requests" columns={buildColumns(isDone)} records={requests} />;
  }
  return requests.map((request) => <RequestCard key={request.id} request={request} />);
}
