const FIRST_PORT = Number(process.env.E2E_PORT ?? 4173);

const served = (folder, port) => ({ folder, port, url: `http://127.0.0.1:${port}` });

/** The app as it is installed. Tests open it by default. */
export const EMPTY_APP = served('dist', FIRST_PORT);

/** The app with 2,000 contacts, 2,000 places and 6,000 calls: `test.use({ baseURL: SAMPLE_APP.url })`. */
export const SAMPLE_APP = served('.builds/usual', FIRST_PORT + 1);

/** The same with ten times as much. Its first start takes a while to write the records. */
export const LARGE_APP = served('.builds/large', FIRST_PORT + 2);
