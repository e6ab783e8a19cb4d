import type { Schemas } from '@/services/api/types';
import { networkTransport, type Transport } from '@/services/app-environment';
import { formatLinkCode } from '@/services/devices/link-code';

const STORAGE_KEY = 'stand-in:desktop-link-code';

async function shareLinkCode(
  requestBody: string,
  response: Response,
): Promise<void> {
  const keys: Schemas['NewDevice'] = JSON.parse(requestBody);
  const { id }: Schemas['DeviceLink'] = await response.json();

  localStorage.setItem(STORAGE_KEY, formatLinkCode({ linkId: id, keys }));
}

/** The desktop's transport. It also gives each link code to the browser phone's scanner. */
export const codeSharingTransport: Transport = {
  ...networkTransport,
  async fetch(request, init) {
    if (!request.url.endsWith('/device-links')) {
      return networkTransport.fetch(request, init);
    }

    // A cloned request has a stream body, which the browser's tools cannot show.
    const { url, method, headers } = request;
    const body = await request.text();
    const response = await networkTransport.fetch(
      new Request(url, { method, headers, body }),
      init,
    );
    if (response.ok) {
      await shareLinkCode(body, response.clone());
    }
    return response;
  },
};

/** Returns the last code that a desktop tab of this browser showed. */
export function getDesktopLinkCode(): string | null {
  return localStorage.getItem(STORAGE_KEY);
}
