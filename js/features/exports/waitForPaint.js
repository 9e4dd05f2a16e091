/** Resolves after the next frame, so that a control shows its busy state before a long computation. */
export const waitForPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
