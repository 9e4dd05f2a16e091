import {useSelector} from 'react-redux';
import {useApiQuery} from '../../api/hooks';
import {Button} from '../../components/controls/Button';
import {useLinkFragment} from '../../components/hooks/useLinkFragment';
import {Screen} from '../../components/layout/Screen';
import {MessageCard} from '../../components/status/MessageCard';
import {QueryContent} from '../../components/status/QueryContent';
import {selectAccount} from '../../sync/accountSelectors';
import {Wordmark} from '../feedback/Wordmark';
import {LinkRequestScreen} from './LinkRequestScreen';
import {PrivacyRows} from './PrivacyRows';
import {SubscriptionRows} from './SubscriptionRows';

/** The settings of an attending without a password, opened from a mailed link. */
export function EmailSettingsScreen({navigation}) {
  const token = useLinkFragment();
  const isSignedIn = Boolean(useSelector(selectAccount));
  const params = {header: {'X-Link-Token': token}};
  const query = useApiQuery('/email-settings', params, {isAnonymous: true, skip: !token});

  if (token === '' || query.error?.code === 'link_inactive') {
    return <LinkRequestScreen warning={query.error?.message} />;
  }
  const renderSettings = (settings) => (
    <>
      <SubscriptionRows settings={settings} params={params} />
      {!isSignedIn && (
        <MessageCard
          icon="account-plus-outline"
          title="See your cases too"
          message="Create an account with this address. Your answers and requests carry over.">
          <Button label="Create an account" variant="outlined" onPress={() => navigation.navigate('CreateAccount')} />
        </MessageCard>
      )}
      <PrivacyRows erasureAt={settings.erasureAt} params={params} />
    </>
  );
  return (
    <Screen title="Email settings" actions={<Wordmark />} onRefresh={query.refetch}>
      <QueryContent query={query}>{renderSettings}</QueryContent>
    </Screen>
  );
}
