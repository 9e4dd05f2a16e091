import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button';
import {buildSignedDocument} from '../../domain/documents/signedDocument';
import {buildBaseName} from '../exports/exportActions';
import {useServerExport} from '../exports/useServerExport';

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
  const [runExport, isExporting] = useServerExport();
  return (
    <Button
      label="Share signed PDF"
      icon="export-variant"
      isLoading={isExporting}
      onPress={() => runExport(shareSignedPdf(documentPath, attestationId))}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
