/**
 * Runs in the page, between the app and SQLite's worker. It notes each statement and how many rows
 * came back, and can keep SQLite from being asked at all.
 */
const installTap = () => {
  const tap = { statements: [], rows: 0, held: null };
  const { postMessage } = Worker.prototype;
  const countRows = ({ data }) => {
    if (Array.isArray(data.result) && Array.isArray(data.result[0])) tap.rows += data.result.length;
  };
  Worker.prototype.postMessage = function (message, ...rest) {
    const send = () => postMessage.call(this, message, ...rest);
    // The map's worker has other messages.
    if (!('isSync' in message)) return send();
    this.addEventListener('message', countRows);
    if (message.data.source) tap.statements.push(message.data.source);
    if (tap.held) tap.held.push(send);
    else send();
  };
  window.tap = tap;
};

export const tapSqlite = async (page) => {
  await page.addInitScript(installTap);
  return {
    /** The statements that `work` causes, and the number of rows that they hand to the app. */
    async watch(work) {
      await page.evaluate(() => Object.assign(window.tap, { statements: [], rows: 0 }));
      await work();
      return page.evaluate(() => window.tap);
    },
    /** No query is answered until `work` is done. */
    async stall(work) {
      await page.evaluate(() => (window.tap.held = []));
      await work();
      await page.evaluate(() => {
        window.tap.held.forEach((send) => send());
        window.tap.held = null;
      });
    },
  };
};
