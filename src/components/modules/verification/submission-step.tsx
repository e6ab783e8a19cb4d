import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Screen } from '@/components/common/screen';
import { MediaImage } from '@/components/modules/media/media-image';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { Pressable } from '@/components/ui/pressable';
import { ProgressBar } from '@/components/ui/progress-bar';
import { RowText } from '@/components/ui/row-text';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { createStyles } from '@/hooks/use-theme';
import { useSubmission } from '@/hooks/verification/use-submission';
import {
  DOCUMENT_KINDS,
  type DocumentKind,
} from '@/services/verification/documents';
import type { Submission } from '@/services/verification/submission';

import { PrivacyNote } from './privacy-note';

const THUMBNAIL_SIZE = 64;

interface Props {
  header: ReactElement;
  documents: Submission['documents'];
  onEdit(kind: DocumentKind): void;
}

export function SubmissionStep({
  header,
  documents,
  onEdit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { submit, isPending, progress, error } = useSubmission(documents);

  const footer = (
    <>
      {isPending && (
        <View style={styles.progress}>
          <Text variant="small" color="textSecondary">
            {t('verification.submit.progress', {
              percent: Math.round(progress * 100),
            })}
          </Text>
          <ProgressBar
            progress={progress}
            label={t('verification.submit.progressLabel')}
          />
        </View>
      )}
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          message={t('verification.submit.offline')}
        />
      )}
      {isOnline && error && <Banner tone="danger" message={error} />}
      <Button
        label={t(error ? 'common.retry' : 'verification.submit.action')}
        loading={isPending}
        disabled={!isOnline}
        onPress={submit}
      />
    </>
  );

  function renderRow(kind: DocumentKind): ReactElement {
    const document = documents[kind];

    return (
      <Pressable
        key={kind}
        feedback="highlight"
        disabled={isPending}
        onPress={() => onEdit(kind)}
        style={styles.row}
      >
        <View style={styles.thumbnail}>
          {document.type === 'pdf' ? (
            <Icon name="document-text" size={28} color="primaryText" />
          ) : (
            <MediaImage
              source={{ kind: 'staged', file: document.file }}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <RowText
          title={t(`verification.steps.${kind}.name`)}
          description={
            document.type === 'pdf'
              ? document.name
              : t('verification.submit.photo')
          }
        />
        <Icon name="create-outline" size={18} color="primaryText" />
      </Pressable>
    );
  }

  return (
    <Screen scrollable header={header} footer={footer}>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {t('verification.submit.title')}
        </Text>
        <Text color="textSecondary">
          {t('verification.submit.description')}
        </Text>
      </View>
      <ListGroup>{DOCUMENT_KINDS.map(renderRow)}</ListGroup>
      <PrivacyNote />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  heading: { gap: spacing.sm, paddingTop: spacing.sm },
  progress: { gap: spacing.sm, paddingBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.lg,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.primarySurface,
  },
}));
