import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/common/form-screen';
import { Header } from '@/components/common/header';
import { OfflineBanner } from '@/components/common/offline-banner';
import { DiscardDraftButton } from '@/components/modules/moments/discard-draft-button';
import { DraftAudience } from '@/components/modules/moments/draft-audience';
import { DraftCaption } from '@/components/modules/moments/draft-caption';
import { DraftMediaGrid } from '@/components/modules/moments/draft-media-grid';
import {
  useDraftPublishing,
  useDraftState,
} from '@/hooks/moments/use-moment-draft';
import { getErrorMessage } from '@/i18n/error-message';
import { isTransientError } from '@/services/api/api-error';
import {
  hasDraftContent,
  hasFailedSubmission,
} from '@/services/moments/draft-store';

export function NewMomentScreen(): ReactElement {
  const { t } = useTranslation();
  const state = useDraftState();
  const { selection, canPublish, publishDraft } = useDraftPublishing();
  const { draft, isPublishing, error } = state;
  const failedCount = draft.items.filter((item) => item.hasFailed).length;

  function getFailureMessage(): string | undefined {
    if (isPublishing) {
      return undefined;
    }
    // A refusal names its cause. After a connection failure the count says more.
    if (error && (failedCount === 0 || !isTransientError(error))) {
      return getErrorMessage(error);
    }

    return failedCount > 0
      ? t('moments.composer.uploadFailed', { count: failedCount })
      : undefined;
  }

  function getSubmitLabel(): string {
    if (isPublishing) {
      return t('moments.composer.sharing');
    }

    return t(
      hasFailedSubmission(draft)
        ? 'moments.composer.retryAndShare'
        : 'moments.composer.share',
    );
  }

  const header = (
    <>
      <Header
        backIcon="close"
        title={t('moments.composer.title')}
        trailing={
          hasDraftContent(state) && !isPublishing && <DiscardDraftButton />
        }
      />
      <OfflineBanner message={t('moments.composer.offline')} />
    </>
  );

  return (
    <FormScreen
      header={header}
      submitLabel={getSubmitLabel()}
      submitting={isPublishing}
      submitDisabled={!canPublish}
      error={getFailureMessage()}
      onSubmit={publishDraft}
    >
      <DraftCaption />
      <DraftMediaGrid onRetry={publishDraft} />
      <DraftAudience selection={selection} />
    </FormScreen>
  );
}
