// The entry point of the development website.
import {createWebServices} from '../js/platform/web/createWebServices';
import {startWebsite} from '../js/platform/web/startWebsite';
import {dialogBiometrics} from './standIns/dialogBiometrics';
import {addScriptedPush} from './standIns/scriptedPushService';

startWebsite({...addScriptedPush(createWebServices()), biometrics: dialogBiometrics});
