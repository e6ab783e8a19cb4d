import type { Schemas } from '@/services/api/types';

/** The payload of each event that the server emits. */
export type ServerEvents = {
  'call:changed': Schemas['Call'];
  'call:lease-expiring': Schemas['LeaseExpiring'];
  'call:ring': Schemas['Call'];
  'call:signal': Schemas['CallSignal'];
  'conversation:changed': Schemas['ConversationChanged'];
  'conversation:read': Schemas['ConversationRead'];
  'conversation:typing': Schemas['UserTyping'];
  'message:new': Schemas['Message'];
  'message:status': Schemas['MessageStatusChanged'];
  'presence:changed': Schemas['Presence'];
  'devices:changed': Schemas['DevicesChanged'];
  'split:changed': Schemas['SplitBillChanged'];
  'order:changed': Schemas['OrderChanged'];
  'store:changed': Schemas['StoreChanged'];
  'wallet:changed': Schemas['WalletChanged'];
  'user:changed': Schemas['UserChanged'];
  'verification:changed': Schemas['VerificationChanged'];
  'friends:changed': Schemas['FriendsChanged'];
  'moment:activity': Schemas['MomentActivityChanged'];
  'moment:created': Schemas['MomentCreated'];
  'moment:reactions': Schemas['MomentReactionsChanged'];
  'moments:changed': Schemas['MomentsChanged'];
  'history-transfer:changed': Schemas['HistoryTransfer'];
};

/** Each event that the app emits. `ack` is the `data` of a successful ack. */
export type ClientEvents = {
  'call:decline': { payload: Schemas['DeclineCallRequest']; ack: null };
  'call:join': {
    payload: Schemas['JoinCallRequest'];
    ack: Schemas['CallLease'];
  };
  'call:leave': { payload: Schemas['LeaveCallRequest']; ack: null };
  'call:renew': {
    payload: Schemas['RenewLeaseRequest'];
    ack: Schemas['CallLease'];
  };
  'call:signal': { payload: Schemas['CallSignal']; ack: null };
  'conversation:typing': { payload: Schemas['TypingRequest']; ack: null };
  'message:send': {
    payload: Schemas['SendMessageRequest'];
    ack: Schemas['SendMessageAck'];
  };
  'message:status': { payload: Schemas['UpdateMarkerRequest']; ack: null };
};
