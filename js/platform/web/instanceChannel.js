/** Coordinates the browser tabs that share this origin's storage. */
export function createInstanceChannel() {
  const channel = new BroadcastChannel('plana');
  return {
    runExclusive: (lockName, task) => navigator.locks.request(lockName, task),
    publish: (message) => channel.postMessage(message),
    subscribe(listener) {
      const handleMessage = (event) => listener(event.data);
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}
