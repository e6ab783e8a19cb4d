import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { MIME_TYPES, PDF_MIME_TYPE } from '@/config/media';
import type { AccountServices } from '@/services/account/account-services';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import type { StagedFile } from '@/services/media/types';

import { signInTestReviewer } from './reviewer';
import type { SeedAccounts } from './seed-accounts';

/** Drawings that stand in for real documents. */
export const SAMPLE_DOCUMENT_PATHS = {
  selfie: path.join(__dirname, 'documents/selfie.jpg'),
  residence: path.join(__dirname, 'documents/utility-bill.pdf'),
  id: path.join(__dirname, 'documents/id-card.jpg'),
};

export async function requestVerification({
  media,
  verification,
}: AccountServices): Promise<void> {
  async function stageFile(
    filePath: string,
    mimeType: string,
  ): Promise<StagedFile> {
    const bytes = new Uint8Array(await readFile(filePath));

    return media.staging.writeBytes(bytes, mimeType);
  }

  const { selfie, residence, id } = SAMPLE_DOCUMENT_PATHS;

  await verification.submitVerification({
    documents: {
      selfie: {
        type: 'photo',
        file: await stageFile(selfie, MIME_TYPES.photo),
      },
      residence: {
        type: 'pdf',
        name: path.basename(residence),
        file: await stageFile(residence, PDF_MIME_TYPE),
      },
      id: { type: 'photo', file: await stageFile(id, MIME_TYPES.photo) },
    },
    onProgress: () => undefined,
  });
}

export async function decideVerification(
  { apiUrl, userId }: AccountServices,
  body: Schemas['VerificationDecisionRequest'],
): Promise<void> {
  const api = await signInTestReviewer(apiUrl);
  const { items } = await unwrapResponse(api.GET('/review/verifications'));
  const request = items.find(({ user }) => user.id === userId);
  if (!request) {
    throw new Error(`User ${userId} has no pending verification`);
  }

  await api.POST('/review/verifications/{verificationId}/decision', {
    params: { path: { verificationId: request.id } },
    body,
  });
}

/** Bruno and Rafael are verified, Carla was rejected, and three requests wait. */
export async function seedVerifications(accounts: SeedAccounts): Promise<void> {
  const { bruno, rafael, carla, marina, diego, joana } = accounts;

  for (const account of [bruno, rafael, carla, marina, diego, joana]) {
    await requestVerification(account);
  }

  await decideVerification(bruno, { decision: 'approve' });
  await decideVerification(rafael, { decision: 'approve' });
  await decideVerification(carla, {
    decision: 'reject',
    reason: 'The proof of residence is more than 90 days old.',
  });
}
