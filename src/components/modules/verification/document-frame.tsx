import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MediaImage } from '@/components/modules/media/media-image';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';
import type {
  DocumentKind,
  StagedDocument,
} from '@/services/verification/documents';

import { DocumentGuide } from './document-guide';

/** Of the window's height, so that the guidance below stays in view on a small phone. */
const HEIGHT_RATIO = 0.32;
const SELFIE_ASPECT_RATIO = 0.8;

interface Props {
  kind: DocumentKind;
  document: StagedDocument | undefined;
}

/** Shows how to frame a document, and then the document itself. */
export function DocumentFrame({ kind, document }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const height = useWindowDimensions().height * HEIGHT_RATIO;
  const isSelfie = kind === 'selfie';
  const width = isSelfie ? height * SELFIE_ASPECT_RATIO : '100%';

  return (
    <View
      style={[
        styles.ring,
        { width, height },
        isSelfie && styles.rounded,
        document && styles.filled,
      ]}
    >
      <View style={[styles.surface, isSelfie && styles.rounded]}>
        {!document && <DocumentGuide kind={kind} />}
        {document?.type === 'photo' && (
          <MediaImage
            source={{ kind: 'staged', file: document.file }}
            contentFit={isSelfie ? 'cover' : 'contain'}
            accessibilityLabel={t(`verification.steps.${kind}.name`)}
            style={StyleSheet.absoluteFill}
          />
        )}
        {document?.type === 'pdf' && (
          <View style={styles.pdf}>
            <Icon name="document-text" size={56} color="primaryText" />
            <Text variant="label" align="center" numberOfLines={2}>
              {document.name}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: {
    padding: 6,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primaryText,
    borderRadius: radii.sheet,
  },
  filled: { borderStyle: 'solid' },
  rounded: { borderRadius: radii.pill },
  surface: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.primarySurface,
  },
  pdf: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
}));
