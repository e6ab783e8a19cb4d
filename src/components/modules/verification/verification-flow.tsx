import { type ReactElement, useEffect, useState } from 'react';

import { DiscardGuard } from '@/components/common/discard-guard';
import { useAccount } from '@/hooks/app/use-account';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import type { Permission } from '@/hooks/app/use-permission';
import {
  DOCUMENT_KINDS,
  type DocumentKind,
  type StagedDocument,
} from '@/services/verification/documents';

import { CameraDenied } from './camera-denied';
import { DocumentStep } from './document-step';
import { FlowHeader } from './flow-header';
import { SubmissionStep } from './submission-step';

type Documents = Partial<Record<DocumentKind, StagedDocument>>;

/** One step per document, and then the submission. */
export function VerificationFlow({
  camera,
}: {
  camera: Permission;
}): ReactElement {
  const navigation = useAppNavigation();
  const { verification } = useAccount();
  const [stepIndex, setStepIndex] = useState(0);
  const [documents, setDocuments] = useState<Documents>({});
  const { selfie, residence, id } = documents;
  const isComplete = selfie && residence && id;
  const kind = DOCUMENT_KINDS[stepIndex];

  useEffect(() => () => void verification.deleteDocuments(), [verification]);

  const header = (
    <FlowHeader
      stepIndex={stepIndex}
      onBack={() =>
        stepIndex === 0 ? navigation.goBack() : setStepIndex(stepIndex - 1)
      }
    />
  );

  function renderStep(): ReactElement | undefined {
    if (kind === undefined) {
      return (
        isComplete && (
          <SubmissionStep
            header={header}
            documents={{ selfie, residence, id }}
            onEdit={(edited) => setStepIndex(DOCUMENT_KINDS.indexOf(edited))}
          />
        )
      );
    }
    if (kind === 'selfie' && camera.status === 'denied') {
      return <CameraDenied header={header} />;
    }

    return (
      <DocumentStep
        key={kind}
        header={header}
        kind={kind}
        document={documents[kind]}
        requestCamera={camera.request}
        onCapture={(document) =>
          setDocuments((previous) => ({ ...previous, [kind]: document }))
        }
        onContinue={() =>
          setStepIndex(isComplete ? DOCUMENT_KINDS.length : stepIndex + 1)
        }
      />
    );
  }

  return (
    <>
      {renderStep()}
      <DiscardGuard enabled={selfie !== undefined} />
    </>
  );
}
