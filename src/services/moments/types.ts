import type { Schemas } from '@/services/api/types';

export type Moment = Schemas['Moment'];
export type MomentComment = Schemas['MomentComment'];
export type Audience = Schemas['Audience'];
export type AudienceSelection = Required<Schemas['AudienceSelection']>;
