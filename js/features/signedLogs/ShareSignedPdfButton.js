import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {buildSignedDocument} from '../../domain/documents/signedDocument';
import {buildBaseName, EXPORT_FAILURE_MESSAGE} from '../exports/exportActions';

/** It requests the document each time, so that the PDF has the signature's current status and link. */
const shareSignedPdf =
  (documentPath, attestationId) =>
  async (_dispatch, _getState, {apiClient, services}) => {
    const signedDocument = await apiClient.sendRequest('GET', documentPath, {params: {path: {attestationId}}});
    const {fellowName, signedDate} = signedDocument.signedLog;
    await services.files.sharePdf({
      baseName: buildBaseName('signed log', fellowName, signedDate),
      html: buildSignedDocument(signedDocument),
    });
  };

/** `documentPath` is the API route of the log's owner or that of staff. */
export function ShareSignedPdfButton({documentPath, attestationId}) {
  const dispatch = useDispatch();
  const [sharePdf, isSharing] = useAsyncAction(
    () => dispatch(shareSignedPdf(documentPath, attestationId)),
    EXPORT_FAILURE_MESSAGE,
  );
  return (
    <Button
      label="Share signed PDF"
      icon="export-variant"
      isLoading={isSharing}
      onPress={sharePdf}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
