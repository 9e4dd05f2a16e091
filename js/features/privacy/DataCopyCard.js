import {useDispatch} from 'react-redux';
import {Badge} from '../../components/Badge';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {useAsyncAction} from '../../components/useAsyncAction';
import {formatLocalDate} from '../../domain/formatting';
import {EXPORT_FAILURE_MESSAGE} from '../exports/exportActions';
import {RequestStatusBadge} from './RequestStatusBadge';
import {useCopyRequest} from './useCopyRequest';

const shareDataCopy =
  () =>
  async (_dispatch, _getState, {apiClient, services}) => {
    const file = await apiClient.sendRequest('GET', '/privacy/export');
    await services.files.shareFile({...file, mimeType: 'application/zip', encoding: 'base64'});
  };

function DataCopyActions({dataCopy}) {
  const dispatch = useDispatch();
  const [requestCopy, isRequesting] = useCopyRequest();
  const [downloadCopy, isDownloading] = useAsyncAction(() => dispatch(shareDataCopy()), EXPORT_FAILURE_MESSAGE);
  if (!dataCopy) {
    return <Button label="Request a data copy" isLoading={isRequesting} onPress={requestCopy} />;
  }
  return (
    <>
      <Banner
        tone="success"
        message={`Your copy from ${formatLocalDate(dataCopy.createdAt)} is available until ${formatLocalDate(dataCopy.expiresAt)}.`}
      />
      <Button label="Download" icon="tray-arrow-down" isLoading={isDownloading} onPress={downloadCopy} />
      <Button label="Request a new copy" variant="text" isLoading={isRequesting} onPress={requestCopy} />
    </>
  );
}

export function DataCopyCard({request, dataCopy}) {
  const badge = request ? <RequestStatusBadge request={request} /> : dataCopy && <Badge label="Ready" tone="success" />;
  return (
    <Card title="Your data" action={badge}>
      <Text color="textMuted">
        Get everything Plana holds about you as a ZIP file of JSON and CSV. Only you can download it.
      </Text>
      {request ? (
        <Banner
          icon="progress-clock"
          message={`We’re preparing your copy and will email you. It usually takes a minute, and is due by ${formatLocalDate(request.dueAt)}.`}
        />
      ) : (
        <DataCopyActions dataCopy={dataCopy} />
      )}
    </Card>
  );
}
