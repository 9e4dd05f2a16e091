import {useState} from 'react';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {RowGroup} from '../../components/layout/Card';
import {Section} from '../../components/layout/Section';
import {ListRow} from '../../components/lists/ListRow';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {Banner} from '../../components/status/Banner';
import {formatLocalDate} from '../../domain/text/formatting';
import {useServerExport} from '../exports/useServerExport';

const shareDataCopy =
  (params) =>
  async (_dispatch, _getState, {apiClient, services}) => {
    const file = await apiClient.sendAnonymousRequest('GET', '/email-settings/data-copy', {params});
    await services.files.shareFile({...file, mimeType: 'application/zip', encoding: 'base64'});
  };

/** The data copy and the erasure. `params` carry the token of the settings link. */
export function PrivacyRows({erasureAt, params}) {
  const [isErasureOpen, setIsErasureOpen] = useState(false);
  const postDeletion = useApiMutation('POST', '/email-settings/deletion', {isAnonymous: true});
  const sendCancellation = useApiMutation('DELETE', '/email-settings/deletion', {isAnonymous: true});
  const [runExport, isExporting] = useServerExport();
  const [cancelErasure] = useAsyncAction(() => sendCancellation(params, 'Erasure canceled'));
  return (
    <Section title="Your data">
      {erasureAt && (
        <Banner
          tone="warning"
          message={`Your data will be erased on ${formatLocalDate(erasureAt)}.`}
          action={{label: 'Cancel erasure', onPress: cancelErasure}}
        />
      )}
      <RowGroup>
        <ListRow
          icon="tray-arrow-down"
          label="Download a copy"
          title="Download a copy"
          subtitle="Everything Plana holds about you, as a ZIP file"
          isDisabled={isExporting}
          trailing={null}
          onPress={() => runExport(shareDataCopy(params))}
        />
        {!erasureAt && (
          <ListRow
            icon="account-remove-outline"
            label="Erase my data"
            title="Erase my data"
            color="error"
            trailing={null}
            onPress={() => setIsErasureOpen(true)}
          />
        )}
      </RowGroup>
      {isErasureOpen && (
        <ConfirmSheet
          title="Erase your data?"
          message="We erase it in 7 days, and you can cancel until then. Download a copy first if you want one. Your answers stay with each fellow, without an author. Your name stays on the cases where a fellow typed it."
          confirmLabel="Erase in 7 days"
          isDestructive
          onConfirm={() => postDeletion(params)}
          onDismiss={() => setIsErasureOpen(false)}
        />
      )}
    </Section>
  );
}
