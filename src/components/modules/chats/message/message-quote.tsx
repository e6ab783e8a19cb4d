import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MediaImage } from '@/components/modules/media/media-image';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';
import type { MessageBody } from '@/services/messaging/view-models';

import { summarizeMessageBody } from '../message-summary';

const THUMBNAIL_SIZE = 40;

interface Props {
  title: string;
  body: MessageBody | null;
  /** The surface that the quote is drawn on. */
  parent: 'ownBubble' | 'otherBubble' | 'screen';
}

/** The short form of a message, in a reply, the composer or a sheet. */
export function MessageQuote({ title, body, parent }: Props): ReactElement {
  const styles = useStyles();
  const { text, icon } = summarizeMessageBody(body);
  const isOnPrimary = parent === 'ownBubble';
  const textColor = isOnPrimary ? 'onPrimary' : 'textSecondary';
  const attachment = body?.type === 'media' ? body.attachments[0] : undefined;

  return (
    <View style={[styles.quote, styles[parent]]}>
      <View style={styles.lines}>
        <Text
          variant="small"
          weight="bold"
          color={isOnPrimary ? 'onPrimary' : 'primaryText'}
          numberOfLines={1}
        >
          {title}
        </Text>
        <View style={styles.summary}>
          {icon && <Icon name={icon} size={15} color={textColor} />}
          <Text
            variant="small"
            color={textColor}
            numberOfLines={attachment ? 1 : 2}
            style={styles.text}
          >
            {text}
          </Text>
        </View>
      </View>
      {attachment && (
        <MediaImage
          source={attachment.thumbnailSource}
          placeholder={attachment.placeholder}
          style={styles.thumbnail}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  quote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderRadius: radii.input,
  },
  ownBubble: { backgroundColor: colors.onPrimarySurface },
  otherBubble: { backgroundColor: colors.background },
  screen: { backgroundColor: colors.surface },
  lines: { flexGrow: 1, flexShrink: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: spacing.sm,
  },
}));
