// The entry point of the development website.
import {createWebServices} from '../js/platform/web/createWebServices';
import {startWebsite} from '../js/platform/web/startWebsite';

startWebsite(createWebServices());
