import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast';
import { usePlatform } from '@/hooks/app/use-platform';
import { splitTextIntoSegments } from '@/utils/text-links';

interface Props {
  text: string;
  isOwn: boolean;
  onLongPress: () => void;
}

/** The text of a bubble, with tappable links. Render it inside a `Text`. */
export const LinkedText = memo(function LinkedText({
  text,
  isOwn,
  onLongPress,
}: Props): ReactElement {
  const { links } = usePlatform();

  return (
    <>
      {splitTextIntoSegments(text).map(({ text: segmentText, url }, index) =>
        url === null ? (
          segmentText
        ) : (
          <Text
            key={index}
            role="link"
            weight="semibold"
            color={isOwn ? 'onPrimary' : 'primaryText'}
            onPress={() => void links.openUrl(url).catch(showErrorToast)}
            onLongPress={onLongPress}
            style={styles.link}
          >
            {segmentText}
          </Text>
        ),
      )}
    </>
  );
});

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
