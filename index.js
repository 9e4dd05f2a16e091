import {createPhoneServices} from './js/platform/phone/createPhoneServices';
import {startPhoneApp} from './js/platform/phone/startPhoneApp';

startPhoneApp(createPhoneServices(process.env.PLANA_SERVER_URL));
