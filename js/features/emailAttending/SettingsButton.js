import {useSelector} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {selectAccount} from '../../sync/accountSelectors';

export function SettingsButton() {
  const openScreen = useOpenScreen();
  const [label, screenName] = useSelector(selectAccount)
    ? ['Notification settings', 'NotificationSettings']
    : ['Email settings and your data', 'EmailSettingsRequest'];
  return <Button label={label} variant="text" onPress={() => openScreen(screenName)} />;
}
