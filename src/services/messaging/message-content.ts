// The JSON inside a ciphertext. Another user's device wrote it and the server
// cannot check it, so it is validated after decryption.
import { array, type InferType, number, object, string } from 'yup';

import { MAX_ATTACHMENT_COUNT, MAX_MESSAGE_LENGTH } from './limits';

const MAX_EMOJI_LENGTH = 32;
const MAX_PLACEHOLDER_LENGTH = 100;

const encryptedFileSchema = object({
  ref: string().uuid().required(),
  key: string().required(),
  digest: string().required(),
}).required();

const attachmentSchema = object({
  type: string()
    .oneOf(['photo', 'video', 'gif'] as const)
    .required(),
  width: number().positive().required(),
  height: number().positive().required(),
  durationMs: number().min(0).nullable().defined(),
  placeholder: string().max(MAX_PLACEHOLDER_LENGTH).defined(),
  file: encryptedFileSchema,
  thumbnail: encryptedFileSchema,
});

export const editContentSchema = object({
  text: string().max(MAX_MESSAGE_LENGTH).defined(),
}).strict();

export const textContentSchema = editContentSchema.shape({
  replyToId: string().uuid().optional(),
});

export const mediaContentSchema = textContentSchema.shape({
  attachments: array(attachmentSchema.required())
    .min(1)
    .max(MAX_ATTACHMENT_COUNT)
    .required(),
});

export const reactionContentSchema = object({
  emoji: string().min(1).max(MAX_EMOJI_LENGTH).nullable().defined(),
}).strict();

export type EncryptedFileReference = InferType<typeof encryptedFileSchema>;
export type Attachment = InferType<typeof attachmentSchema>;
export type TextContent = InferType<typeof textContentSchema>;
export type MediaContent = InferType<typeof mediaContentSchema>;
