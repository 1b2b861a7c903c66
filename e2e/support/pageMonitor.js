const POLL_INTERVAL_MS = 20;

// Runs in the browser. JavaScript animations mutate inline styles on every frame.
const waitForStableDom = async () => {
  const STABLE_FRAME_COUNT = 5;
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => {
    stableFrameCount = 0;
  });
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
  });
  while (stableFrameCount < STABLE_FRAME_COUNT) {
    await new Promise(requestAnimationFrame);
    const hasCssAnimation = document
      .getAnimations()
      .some(
        ({ playState, effect }) =>
          playState === 'running' && effect.getTiming().iterations !== Infinity,
      );
    stableFrameCount = hasCssAnimation ? 0 : stableFrameCount + 1;
  }
};

/** Tracks the requests and the uncaught errors of page. */
export const createPageMonitor = page => {
  const pendingRequests = new Set();
  const pageErrors = [];
  page.on('request', request => pendingRequests.add(request));
  // A page load drops the previous document's requests without an event.
  page.on('domcontentloaded', () => pendingRequests.clear());
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));
  page.on('pageerror', error => pageErrors.push(error));

  return {
    /** Resolves when no request is pending and nothing is moving. */
    waitUntilIdle: async () => {
      do {
        while (pendingRequests.size > 0) {
          await page.waitForTimeout(POLL_INTERVAL_MS);
        }
        await page.evaluate(waitForStableDom);
      } while (pendingRequests.size > 0);
    },
    /** Returns the errors since the previous call. */
    takePageErrors: () => pageErrors.splice(0),
  };
};
