import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import {AppRegistry} from 'react-native';
import appConfig from '../../../app.json';
import boldFontUrl from '../../../assets/fonts/Inter-Bold.ttf';
import mediumFontUrl from '../../../assets/fonts/Inter-Medium.ttf';
import regularFontUrl from '../../../assets/fonts/Inter-Regular.ttf';
import semiboldFontUrl from '../../../assets/fonts/Inter-SemiBold.ttf';
import {App} from '../../App';
import {FONTS} from '../../theme/tokens';
import {handleListTab} from './listTabOrder';

const FONT_URLS = {
  [FONTS.regular]: regularFontUrl,
  [FONTS.medium]: mediumFontUrl,
  [FONTS.semibold]: semiboldFontUrl,
  [FONTS.bold]: boldFontUrl,
  MaterialDesignIcons: iconFontUrl,
};

function loadFont([family, url]) {
  const font = new FontFace(family, `url(${url})`, {display: 'block'});
  document.fonts.add(font);
  return font.load();
}

export function startWebsite(services) {
  // A second mailed link in the same tab differs only in its fragment, which the app reads when it starts.
  window.addEventListener('hashchange', () => window.location.hash && window.location.reload());
  document.addEventListener('keydown', handleListTab, {capture: true});
  // The fonts load while the app reads its storage. The browser draws no text in a font that is still loading.
  Promise.allSettled(Object.entries(FONT_URLS).map(loadFont));
  AppRegistry.registerComponent(appConfig.name, () => () => <App services={services} />);
  AppRegistry.runApplication(appConfig.name, {rootTag: document.getElementById('root')});
}
