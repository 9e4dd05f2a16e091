import {Text} from '../../components/content/Text';
import {Button} from '../../components/controls/Button';
import {Banner} from '../../components/status/Banner';
import {MessageCard} from '../../components/status/MessageCard';
import {formatLocalDate} from '../../domain/text/formatting';
import {useServerExport} from '../exports/useServerExport';
import {UnsyncedNotice} from './UnsyncedNotice';

const shareDataCopy =
  () =>
  async (_dispatch, _getState, {apiClient, services}) => {
    const file = await apiClient.sendRequest('GET', '/privacy/export');
    await services.files.shareFile({...file, mimeType: 'application/zip', encoding: 'base64'});
  };

function DataCopyActions({dataCopy, isRequesting, onRequestCopy}) {
  const [runExport, isDownloading] = useServerExport();
  const downloadCopy = () => runExport(shareDataCopy());
  if (!dataCopy) {
    return <Button label="Request a data copy" isLoading={isRequesting} onPress={onRequestCopy} />;
  }
  return (
    <>
      <Banner
        tone="success"
        message={`Your copy from ${formatLocalDate(dataCopy.createdAt)} is available until ${formatLocalDate(dataCopy.expiresAt)}.`}
      />
      <Button label="Download" icon="tray-arrow-down" isLoading={isDownloading} onPress={downloadCopy} />
      <Button label="Request a new copy" variant="text" isLoading={isRequesting} onPress={onRequestCopy} />
    </>
  );
}

/** `request` is the open request for a copy, if there is one. Other props go to DataCopyActions. */
export function DataCopyCard({request, ...actionProps}) {
  return (
    <MessageCard icon="folder-zip-outline" title="Your data" message="A ZIP file of JSON and CSV">
      <Text color="textMuted">Get a copy of everything Plana holds about you. Only you can download it.</Text>
      <UnsyncedNotice />
      {request ? (
        <Banner
          icon="progress-clock"
          message={`We’re preparing your copy and will email you. It usually takes a minute, and is due by ${formatLocalDate(request.dueAt)} at the latest.`}
        />
      ) : (
        <DataCopyActions {...actionProps} />
      )}
    </MessageCard>
  );
}
