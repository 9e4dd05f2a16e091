// Provides crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import appConfig from '../../../app.json';
import {App} from '../../App';

export function startPhoneApp(services) {
  AppRegistry.registerComponent(appConfig.name, () => ({launchUrl}) => (
    <App services={services} launchUrl={launchUrl} />
  ));
}
