import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Screen } from '@/components/common/screen';
import { MediaSourceSheet } from '@/components/modules/media/media-source-sheet';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { useDocumentCapture } from '@/hooks/verification/use-document-capture';
import type { PermissionStatus } from '@/platform/permissions';
import type {
  DocumentKind,
  StagedDocument,
} from '@/services/verification/documents';

import { DocumentFrame } from './document-frame';

const TIP_KEYS = ['firstTip', 'secondTip', 'thirdTip'] as const;

interface Props {
  header: ReactElement;
  kind: DocumentKind;
  document: StagedDocument | undefined;
  requestCamera(): Promise<PermissionStatus>;
  onCapture(document: StagedDocument): void;
  onContinue(): void;
}

/** The guidance for one document, and its preview once there is one. */
export function DocumentStep({
  header,
  kind,
  document,
  requestCamera,
  onCapture,
  onContinue,
}: Props): ReactElement {
  const { t } = useTranslation();
  const capture = useDocumentCapture(onCapture);
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const step = `verification.steps.${kind}` as const;

  async function startCapture(): Promise<void> {
    if (kind !== 'selfie') {
      setIsSourceSheetOpen(true);
    } else if ((await requestCamera()) === 'granted') {
      capture.takeSelfie();
    }
  }

  const footer = (
    <>
      {capture.error && <Banner tone="danger" message={capture.error} />}
      {document && (
        <Button
          label={t('common.continue')}
          disabled={capture.isPending}
          onPress={onContinue}
        />
      )}
      <Button
        variant={document ? 'text' : 'primary'}
        label={t(document ? `${step}.replace` : `${step}.add`)}
        loading={capture.isPending}
        onPress={startCapture}
      />
    </>
  );

  return (
    <Screen scrollable header={header} footer={footer}>
      <View style={styles.content}>
        <DocumentFrame kind={kind} document={document} />
        <View style={styles.heading}>
          <Text role="heading" variant="heading" align="center">
            {t(document ? `${step}.previewTitle` : `${step}.title`)}
          </Text>
          <Text color="textSecondary" align="center">
            {t(`${step}.description`)}
          </Text>
        </View>
        <View style={styles.tips}>
          {TIP_KEYS.map((tipKey) => (
            <View key={tipKey} style={styles.tip}>
              <Icon name="checkmark-circle" size={20} color="success" />
              <Text variant="small" style={styles.tipText}>
                {t(`${step}.${tipKey}`)}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <MediaSourceSheet
        visible={isSourceSheetOpen}
        title={t(`${step}.name`)}
        extraActions={[
          {
            label: t('verification.choosePdf'),
            icon: 'document-text-outline',
            onPress: capture.choosePdf,
          },
        ]}
        onPick={capture.addPhoto}
        onClose={() => setIsSourceSheetOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
  },
  heading: { maxWidth: 320, gap: spacing.sm },
  tips: { maxWidth: '100%', gap: spacing.sm },
  tip: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tipText: { flexShrink: 1 },
});
