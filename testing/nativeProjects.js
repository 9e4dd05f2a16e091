// Readers for the files of the iOS and Android projects.
import fs from 'node:fs';
import path from 'node:path';
import {findFocusedRoute} from '@react-navigation/native';
import {XMLParser} from 'fast-xml-parser';
import plist from 'plist';
import xcode from 'xcode';
import {buildScreenMap} from '../js/navigation/screenMap';
import {buildAccount} from './fixtures';

const resolvePath = (filePath) => path.join(__dirname, '..', filePath);

export const readText = (filePath) => fs.readFileSync(resolvePath(filePath), 'utf8');

export const listFileNames = (directory) => fs.readdirSync(resolvePath(directory), {recursive: true});

export const readPlist = (filePath) => plist.parse(readText(filePath));

/** Each element becomes an array of objects, whose attributes have no namespace prefix. Malformed XML throws. */
export function readXml(filePath) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  });
  return parser.parse(readText(filePath), true);
}

export const readXcodeProject = () => xcode.project(resolvePath('ios/Plana.xcodeproj/project.pbxproj')).parseSync();

/** Returns the app id that the server publishes in its /.well-known files. */
export const readPublishedAppId = () => readText('server/plana/website/app_association.py').match(/APP_ID = "(.+)"/)[1];

export const FELLOW_LINKING = buildScreenMap(buildAccount(), {
  serverUrl: 'https://plana.test',
  clientType: 'app',
}).linking;

/** Returns the name of the screen that a `plana://` URL opens for a fellow. */
export function getLinkedScreenName(url) {
  const {prefixes, config, getStateFromPath} = FELLOW_LINKING;
  return findFocusedRoute(getStateFromPath(url.replace(prefixes[0], ''), config)).name;
}
