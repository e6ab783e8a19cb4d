export type PermissionName =
  'camera' | 'contacts' | 'microphone' | 'notifications';

/** `undetermined`: `request` can show the system prompt. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt if it can. Resolves to `granted` or `denied`. */
  request(name: PermissionName): Promise<PermissionStatus>;
}
