/** Later timeouts of `delayMs` in `page` never fire, which holds a timed state for its capture. */
function dropTimeouts(page, delayMs) {
  return page.evaluate((droppedDelayMs) => {
    const {setTimeout} = window;
    window.setTimeout = (...timerArguments) =>
      timerArguments[1] === droppedDelayMs ? 0 : setTimeout(...timerArguments);
  }, delayMs);
}

module.exports = {dropTimeouts};
