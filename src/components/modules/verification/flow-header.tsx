import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/common/header';
import { StepProgress } from '@/components/ui/step-progress';
import { spacing } from '@/config/theme';
import { useAndroidBack } from '@/hooks/use-android-back';
import { DOCUMENT_KINDS } from '@/services/verification/documents';

interface Props {
  stepIndex: number;
  onBack(): void;
}

export function FlowHeader({ stepIndex, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const stepCount = DOCUMENT_KINDS.length;

  return (
    <>
      {isFocused && <AndroidBackListener onBack={onBack} />}
      <Header title={t('verification.title')} onBack={onBack} />
      <View style={styles.progress}>
        <StepProgress
          stepCount={stepCount}
          currentStep={Math.min(stepIndex + 1, stepCount)}
          labels={DOCUMENT_KINDS.map((kind) =>
            t(`verification.steps.${kind}.label`),
          )}
        />
      </View>
    </>
  );
}

function AndroidBackListener({ onBack }: Pick<Props, 'onBack'>): null {
  useAndroidBack(onBack);

  return null;
}

const styles = StyleSheet.create({
  progress: { paddingVertical: spacing.sm, paddingHorizontal: spacing.gutter },
});
