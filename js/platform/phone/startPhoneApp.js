// Provides crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import {AppRegistry, Platform} from 'react-native';
import appConfig from '../../../app.json';
import {App} from '../../App';
import {createBackgroundSync} from '../../backgroundSync';
import {registerBackgroundFetch} from './backgroundFetch';

/** A launch for a background fetch also runs this, and then mounts no component. */
export function startPhoneApp(services) {
  const backgroundSync = createBackgroundSync(services);
  const scheduleFetch = registerBackgroundFetch(backgroundSync);

  // iOS holds the event that launched the app until this call.
  if (Platform.OS === 'ios') {
    scheduleFetch();
  }

  AppRegistry.registerComponent(appConfig.name, () => {
    // On Android, scheduling ends a running job, so a headless launch must not do it.
    if (Platform.OS === 'android') {
      scheduleFetch();
    }
    return ({launchUrl}) => <App services={services} launchUrl={launchUrl} attachStore={backgroundSync.attachStore} />;
  });
}
