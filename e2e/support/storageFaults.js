/** Makes every storage write of `page` wait, and returns `releaseLock()`. */
async function holdStorageLock(page) {
  const lock = await page.evaluateHandle(
    () =>
      new Promise((resolve) => navigator.locks.request('storage', () => new Promise((release) => resolve({release})))),
  );
  return () => lock.evaluate(({release}) => release());
}

/** Until `page` reloads, fails the write of each value that matches `pattern`, as a full device would. */
function failStorageWrites(page, pattern) {
  return page.evaluate((failingPattern) => {
    const {put} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function putValue(value, key) {
      if (failingPattern.test(value)) {
        throw new DOMException('The quota is exceeded', 'QuotaExceededError');
      }
      return put.call(this, value, key);
    };
  }, pattern);
}

module.exports = {failStorageWrites, holdStorageLock};
