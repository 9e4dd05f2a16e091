import {useState} from 'react';
import {Linking} from 'react-native';
import {Icon} from '../../../components/content/Icon';
import {SwitchRow} from '../../../components/controls/SwitchRow';
import {useApiMutation} from '../../../components/hooks/useApiMutation';
import {useAsyncAction} from '../../../components/hooks/useAsyncAction';
import {RowGroup} from '../../../components/layout/Card';
import {ListRow} from '../../../components/lists/ListRow';

/** `reloadSignedLog` resolves once `signedLog` is current. */
export function VerificationLinkCard({signedLog: {id, verificationUrl}, reloadSignedLog}) {
  const putLink = useApiMutation('PUT', '/signed-logs/{attestationId}/link');
  const [requestedValue, setRequestedValue] = useState(false);
  const [setLinkEnabled, isSaving] = useAsyncAction(async (isEnabled) => {
    setRequestedValue(isEnabled);
    const message = isEnabled
      ? 'The link is on, and in each PDF you share'
      : 'The link is off, also in PDFs you already shared';
    await putLink({path: {attestationId: id}, body: {isEnabled}}, message);
    await reloadSignedLog();
  });
  const [openLink] = useAsyncAction(() => Linking.openURL(verificationUrl));
  const isOn = isSaving ? requestedValue : Boolean(verificationUrl);
  return (
    <RowGroup>
      <SwitchRow
        title="Verification link"
        subtitle={
          isOn
            ? 'Anyone with your PDF can check these totals'
            : 'Turn it on before you share, so that a hospital can check these totals'
        }
        value={isOn}
        onChange={setLinkEnabled}
      />
      {Boolean(verificationUrl) && (
        <ListRow
          role="link"
          title="See what they see"
          trailing={<Icon name="open-in-new" color="textMuted" />}
          onPress={() => openLink()}
        />
      )}
    </RowGroup>
  );
}
