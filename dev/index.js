// The entry point of debug builds.
import {Platform} from 'react-native';
import {createPhoneServices} from '../js/platform/phone/createPhoneServices';
import {startPhoneApp} from '../js/platform/phone/startPhoneApp';
import {addScriptedPush} from './standIns/scriptedPushService';

// The Android emulator reaches its host's loopback interface at 10.0.2.2.
const LOCAL_SERVER_URL = Platform.OS === 'android' ? 'http://10.0.2.2:8000' : 'http://localhost:8000';

startPhoneApp(addScriptedPush(createPhoneServices(process.env.PLANA_SERVER_URL ?? LOCAL_SERVER_URL)));
