const QUIET_FRAMES = 6;

/** Waits until nothing in the app is loading or being drawn, and nothing has moved for a few frames. */
export function stillness(app) {
  return app.drawer.evaluate(async (drawer, quietFrames) => {
    let quiet = 0;
    const changes = new MutationObserver(() => (quiet = 0));
    changes.observe(drawer, { subtree: true, childList: true, attributes: true });
    const isBusy = () =>
      document.fonts.status === 'loading' ||
      drawer.getAnimations({ subtree: true }).some(({ playState }) => playState === 'running') ||
      drawer.querySelector('[aria-busy=true]:not([aria-hidden=true] *)') ||
      [...drawer.querySelectorAll('img')].some(
        (image) =>
          image.checkVisibility({ visibilityProperty: true }) &&
          !image.complete &&
          image.loading !== 'lazy',
      );
    while (quiet < quietFrames) {
      await new Promise(requestAnimationFrame);
      quiet = isBusy() ? 0 : quiet + 1;
    }
    changes.disconnect();
  }, QUIET_FRAMES);
}
