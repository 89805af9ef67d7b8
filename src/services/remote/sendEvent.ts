import { requestJson } from './requestJson';

/** Posts an analytics event: these two fields and nothing else. */
export const sendEvent = (
  url: string,
  { installId, name }: { installId: string; name: string },
): Promise<void> => requestJson(url, { body: { installId, name } });
