import type { Schemas } from '@/services/api/types';

/** The payload of each event that the server emits. */
export type ServerEvents = {
  'devices:changed': Schemas['DevicesChanged'];
  'friends:changed': Schemas['FriendsChanged'];
};

/** Each event that the app emits. `ack` is the `data` of a successful ack. */
export type ClientEvents = Record<string, { payload: unknown; ack: unknown }>;
