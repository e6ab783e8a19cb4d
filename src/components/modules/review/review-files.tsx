import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { useReviewFile } from '@/hooks/review/use-review-queries';
import { createStyles } from '@/hooks/use-theme';
import { getErrorMessage } from '@/i18n/error-message';

import { FileContent } from './file-content';
import { FileViewer } from './file-viewer';

const DEFAULT_HEIGHT = 400;

interface ReviewFile {
  label: string;
  /** A reviewer route, relative to the API's origin. */
  url: string;
}

interface Props {
  files: ReviewFile[];
  height?: number;
}

/** Photos, videos and PDFs side by side, three to a row. Each opens full screen. */
export function ReviewFiles({
  files,
  height = DEFAULT_HEIGHT,
}: Props): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.files}>
      {files.map((file) => (
        <FileTile key={file.url} {...file} height={height} />
      ))}
    </View>
  );
}

function FileTile({
  label,
  url,
  height,
}: ReviewFile & { height: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: file, error, isFetching, refetch } = useReviewFile(url);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  return (
    <View style={styles.tile}>
      <View style={[styles.frame, { height }]}>
        {isFetching && <Skeleton height={height} radius={radii.card} />}
        {file && <FileContent isPreview file={file} label={label} />}
        {error && !isFetching && (
          <View style={styles.failure}>
            <Text variant="small" color="textSecondary" align="center">
              {getErrorMessage(error)}
            </Text>
            <Button
              variant="secondary"
              size="small"
              label={t('common.retry')}
              onPress={() => refetch()}
            />
          </View>
        )}
      </View>
      <View style={styles.caption}>
        <Text variant="label" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <IconButton
          variant="plain"
          icon="expand-outline"
          label={t('review.files.enlarge', { label })}
          disabled={!file}
          onPress={() => setIsViewerOpen(true)}
        />
      </View>
      {isViewerOpen && file && (
        <FileViewer
          file={file}
          label={label}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  files: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6 },
  tile: { width: '33.33%', paddingHorizontal: 6 },
  frame: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  failure: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  caption: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
}));
