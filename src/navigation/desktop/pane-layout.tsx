import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { clamp } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles } from '@/hooks/use-theme';

import { RAIL_WIDTH } from './navigation-rail';
import type { DesktopSection } from './sections';

const LIST_WIDTH = { ratio: 0.3, min: 320, max: 440 };
const WIDE_LIST_WIDTH = { ratio: 0.42, min: 350, max: 600 };
const MAX_DETAIL_WIDTH = 680;

interface DetailScreen {
  route: { key: string };
  options: NativeStackNavigationOptions;
  render: () => ReactNode;
}

interface Props {
  section: DesktopSection | undefined;
  /** The rail and the list pane. */
  list: ReactNode;
  /** All stay mounted, and the last one shows. */
  details: DetailScreen[];
  /** Whether the last detail screen takes the whole window. */
  isFullScreen: boolean;
}

export function PaneLayout({
  section,
  list,
  details,
  isFullScreen,
}: Props): ReactElement {
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const { ratio, min, max } = section?.hasWideList
    ? WIDE_LIST_WIDTH
    : LIST_WIDTH;
  const listWidth = clamp(Math.round(windowWidth * ratio), min, max);
  const EmptyDetail = section?.emptyDetail;

  return (
    <View style={styles.window}>
      <View
        style={[
          styles.list,
          { width: RAIL_WIDTH + listWidth },
          isFullScreen && styles.hidden,
        ]}
      >
        {list}
      </View>
      <View role="main" style={styles.detail}>
        {details.length === 0 && EmptyDetail && <EmptyDetail />}
        {details.map((screen, index) => (
          <View
            key={screen.route.key}
            style={[
              styles.screen,
              !isFullScreen && styles.readableWidth,
              screen.options.contentStyle,
              index < details.length - 1 && styles.hidden,
            ]}
          >
            {screen.render()}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  window: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  list: { borderRightWidth: 1, borderRightColor: colors.border },
  detail: { flex: 1, overflow: 'hidden' },
  screen: { flex: 1, width: '100%', alignSelf: 'center' },
  readableWidth: { maxWidth: MAX_DETAIL_WIDTH },
  hidden: { display: 'none' },
}));
