import {createContext, useContext} from 'react';

/**
 * Everything that differs between the phone, the website and a test. An entry point passes it to App.
 *
 * @typedef {object} Services
 * @property {'app' | 'web'} clientType
 * @property {string} serverUrl The API's origin, without a trailing slash.
 * @property {(request: Request) => Promise<Response>} fetch
 * @property {KeyValueStorage} storage
 * @property {Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>} [tabStorage] Ends with the browser tab.
 * @property {TokenStorage} tokenStorage
 * @property {InstanceChannel} instanceChannel
 * @property {{subscribe: (listener: (isOnline: boolean) => void) => () => void}} connectivity
 * @property {Files} files
 * @property {Biometrics} biometrics
 * @property {Haptics} haptics
 * @property {(apiClient: object) => PushService} createPushService
 * @property {import('react').ComponentType} DateInput The platform's date control. Screens use DateField.
 * @property {import('react').ComponentType} MovingView A View that starts at the constant Pose `initialPose`. The
 *   `setPose(pose)` method of its ref moves it without a render. Games use MovingSprite.
 * @property {import('react').ComponentType} Overlay The platform's modal layer. Screens use Sheet.
 */

/** @typedef {{x: number, y: number, rotation: number, scale: number, opacity: number}} Pose In points and degrees. */

/**
 * Persistent strings. A missing key has the value null.
 *
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<?string>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {(keys: string[]) => Promise<Array<?string>>} getMany
 * @property {(valuesByKey: Record<string, string>) => Promise<void>} setMany Writes all values or none.
 * @property {(keys: string[]) => Promise<void>} removeMany
 * @property {(prefix: string) => Promise<Array<[string, string]>>} listEntries The keys with `prefix`, and their values.
 * @property {() => Promise<boolean>} requestPersistence Asks the platform never to evict the stored data.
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
 * @property {() => Promise<?{name, byteCount, readText, readWorkbook, removeCopy}>} pickFile `readText()` rejects if the
 *   file is not UTF-8. `readWorkbook()` resolves to `{name, rows}` for each sheet. The caller must call `removeCopy()`.
 */

/**
 * @typedef {object} Biometrics
 * @property {() => Promise<'FaceID' | 'TouchID' | 'Biometrics' | null>} getMethod Null if none is enrolled.
 * @property {(promptMessage: string) => Promise<'succeeded' | 'cancelled' | 'failed'>} authenticate
 */

/** @typedef {{playEffect: (effect: 'selection' | 'impact' | 'success' | 'error') => void}} Haptics */

/** @typedef {'undetermined' | 'granted' | 'denied' | 'unsupported'} PushPermission */

/**
 * `notificationId` is set if the message is also in the in-app list.
 *
 * @typedef {{id: string, title: string, body: string, screenPath: string, notificationId?: string}} PushMessage
 */

/**
 * @typedef {object} PushService
 * @property {() => Promise<PushPermission>} register Asks for permission once, and registers the device.
 * @property {(listener: (message: PushMessage) => void) => () => void} onMessage
 * @property {() => Promise<void>} checkMessages Fetches the due messages, and waits for the `onMessage` listeners.
 * @property {(type: string, isEnabled: boolean) => Promise<object>} setEnabled Resolves to the new preferences.
 * @property {() => Promise<PushPermission>} getPermission
 * @property {?() => Promise<void>} openSettings Null if the platform does not let the app open its settings.
 * @property {(message: PushMessage) => Promise<void>} displayMessage
 * @property {(listener: (message: PushMessage) => void) => () => void} onPress Includes a press that started the app.
 * @property {(messages: Array<PushMessage & {dueAt: string}>) => Promise<void>} scheduleReminders Replaces all.
 * @property {() => Promise<void>} clearMessages Removes the displayed and the scheduled messages.
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
  return useContext(ServicesContext);
}
