import {createPhoneServices} from './js/platform/phone/createPhoneServices';
import {startPhoneApp} from './js/platform/phone/startPhoneApp';

const serverUrl = process.env.PLANA_SERVER_URL;
if (!serverUrl?.startsWith('https://')) {
  throw new Error(`PLANA_SERVER_URL must be an https:// origin at build time, but was ${serverUrl}`);
}

startPhoneApp(createPhoneServices(serverUrl));
