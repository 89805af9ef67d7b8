const standInForPhone = () => {
  Object.assign(window, { dialled: [], alerts: [] });

  // Chromium's "Open this link?" question would take all input from the page.
  window.navigation.addEventListener('navigate', (event) => {
    if (!event.destination.url.startsWith('tel:')) return;
    event.preventDefault();
    window.dialled.push(event.destination.url);
  });

  window.Notification = class extends Notification {
    constructor(...args) {
      super(...args);
      window.alerts.push(this);
    }
  };
};

/** What lies outside the page: the phone app, and the system's list of notifications. */
export const attachPhone = async (page) => {
  await page.addInitScript(standInForPhone);
  const setVisibility = (value) =>
    page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);

  return {
    /** Waits for a `tel:` link, hides the page as a phone app does, and returns the link. */
    async takeCall() {
      const link = await page.waitForFunction(() => window.dialled.shift(), null, { polling: 50 });
      await setVisibility('hidden');
      return link.jsonValue();
    },
    hangUp: () => setVisibility('visible'),
    alerts: () => page.evaluate(() => window.alerts.map(({ title, body }) => ({ title, body }))),
    tapAlert: () => page.evaluate(() => window.alerts.pop().dispatchEvent(new Event('click'))),
  };
};
