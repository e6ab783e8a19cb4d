export const callHistoryQueryKey = ['calls', 'history'];

export function getCallQueryKey(callId: string): string[] {
  return ['calls', 'detail', callId];
}
