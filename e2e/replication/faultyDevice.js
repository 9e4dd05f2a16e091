import {endSession, startSession} from '../../js/session/sessionActions';
import {createTestServices, startDevice} from '../../testing/device';

// A sign-in requests these, and they do not affect the records, so each device fetches them once and without a fault.
const CONSTANT_PATHS = ['/me', '/catalog'];

function failConnection() {
  throw new TypeError('Network failure');
}

/** What each fault does to one request. `send` passes the request to the real server. */
export const FAULTS = {
  loseRequest: failConnection,
  loseResponse: ({send}) => send().then(failConnection),
  repeatRequest: ({send}) => send().then(send),
  repeatResponse: ({send, previousResponse}) => previousResponse ?? send(),
  delayRequest({send, device}) {
    device.delayedRequests.push(send);
    failConnection();
  },
  async terminateApp({send, device}) {
    await send();
    device.app.stop();
    device.isTerminated = true;
    failConnection();
  },
  failRecordWrite({send, device}) {
    device.failingKeyPart = '/records/';
    return send();
  },
  failCursorWrite({send, device}) {
    device.failingKeyPart = '/cache/';
    return send();
  },
};

/** Starts the real session and sync engine on a network that is down except during `syncOnline`. */
export async function startFaultyDevice(serverUrl, tokens) {
  const responsesByRequest = new Map();
  let handleRequest = failConnection;

  async function sendFaultyRequest(request) {
    const {url, method, headers} = request;
    const body = (await request.text()) || undefined;
    const path = new URL(url).pathname;
    const requestKey = `${url} ${body}`;
    const previousResponse = responsesByRequest.get(requestKey);

    async function send() {
      const response = await fetch(url, {method, headers, body});
      responsesByRequest.set(requestKey, {text: await response.text(), status: response.status});
      return responsesByRequest.get(requestKey);
    }

    const handler = CONSTANT_PATHS.includes(path) ? FAULTS.repeatResponse : handleRequest;
    const {text, status} = await handler({path, send, previousResponse, device});
    return new Response(text, {status});
  }

  const services = {...createTestServices({fetch: sendFaultyRequest}), serverUrl};
  const {setMany} = services.storage;
  services.storage.setMany = async (entries) => {
    if (device.failingKeyPart && Object.keys(entries).some((key) => key.includes(device.failingKeyPart))) {
      throw new Error('Disk full');
    }
    await setMany(entries);
  };

  const device = {
    app: await startDevice(services),
    delayedRequests: [],
    failingKeyPart: null,
    isTerminated: false,

    async restart() {
      device.app.stop();
      device.app = await startDevice(services);
      device.isTerminated = false;
    },

    /** Syncs once, and passes each request to `requestHandler`, which has the signature of a fault. */
    async syncOnline(requestHandler = ({send}) => send()) {
      // The sync that the latest save has requested fails first, so that a seed always sends the same requests.
      await device.app.sync();
      handleRequest = requestHandler;
      await device.app.sync();
      handleRequest = failConnection;
      device.failingKeyPart = null;
      if (device.isTerminated) {
        await device.restart();
      }
    },

    async signOutAndIn(reason) {
      await device.app.dispatch(endSession(reason));
      await device.app.dispatch(startSession(tokens));
    },
  };
  await device.app.dispatch(startSession(tokens));
  return device;
}
