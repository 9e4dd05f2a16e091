import {createContext, useContext} from 'react';

/**
 * Everything that differs between the phone, the website and a test. An entry point passes it to App.
 *
 * @typedef {object} Services
 * @property {'app' | 'web'} clientType
 * @property {string} serverUrl The API's origin, without a trailing slash.
 * @property {(request: Request) => Promise<Response>} fetch
 * @property {import('@react-native-async-storage/async-storage').AsyncStorage} storage
 * @property {TokenStorage} tokenStorage
 * @property {InstanceChannel} instanceChannel
 * @property {{subscribe: (listener: (isOnline: boolean) => void) => () => void}} connectivity
 * @property {Files} files
 * @property {import('react').ComponentType} DateInput The platform's date control. Screens use DateField.
 * @property {import('react').ComponentType} Overlay The platform's modal layer. Screens use Sheet.
 */

/**
 * @typedef {object} TokenStorage
 * @property {() => Promise<import('../api/types').Schemas['Tokens'] | null>} loadTokens
 * @property {(tokens: import('../api/types').Schemas['Tokens']) => Promise<void>} saveTokens
 * @property {() => Promise<void>} clearTokens
 * @property {(tokens: object) => Record<string, string>} getRefreshHeaders
 */

/**
 * Locks and messages between the app instances that share `storage`.
 *
 * @typedef {object} InstanceChannel
 * @property {<T>(lockName: string, task: () => Promise<T>) => Promise<T>} runExclusive
 * @property {(message: object) => void} publish Sends `message` to every other instance.
 * @property {(listener: (message: object) => void) => () => void} subscribe
 */

/**
 * When the user cancels, the share methods resolve and `pickFile` resolves to null.
 *
 * @typedef {object} Files
 * @property {(file: {fileName, mimeType, content: string, encoding?: 'utf8' | 'base64'}) => Promise<void>} shareFile
 * @property {(document: {baseName: string, html: string}) => Promise<void>} sharePdf
 * @property {() => Promise<void>} clearExports
 * @property {() => Promise<?{name: string, byteCount: number, readText: () => Promise<string>}>} pickFile
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
  return useContext(ServicesContext);
}
