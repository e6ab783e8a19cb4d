import type { Schemas } from '@/services/api/types';
import { networkTransport, type Transport } from '@/services/app-environment';
import { formatLinkCode } from '@/services/devices/link-code';

const STORAGE_KEY = 'stand-in:desktop-link-code';

async function shareLinkCode(
  request: Request,
  response: Response,
): Promise<void> {
  const keys: Schemas['NewDevice'] = await request.json();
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

    const response = await networkTransport.fetch(request.clone(), init);
    if (response.ok) {
      await shareLinkCode(request, response.clone());
    }
    return response;
  },
};

/** Returns the last code that a desktop tab of this browser showed. */
export function getDesktopLinkCode(): string | null {
  return localStorage.getItem(STORAGE_KEY);
}
