import {createWebServices} from './js/platform/web/createWebServices';
import {startWebsite} from './js/platform/web/startWebsite';

startWebsite(createWebServices());
