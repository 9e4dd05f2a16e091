import {Mutex} from 'async-mutex';

/** A phone runs one instance of the app, so locks are in memory and messages have no recipient. */
export function createInstanceChannel() {
  const mutexes = {};
  return {
    runExclusive(lockName, task) {
      mutexes[lockName] ??= new Mutex();
      return mutexes[lockName].runExclusive(task);
    },
    publish() {},
    subscribe: () => () => {},
  };
}
