import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/common/offline-banner';
import {
  ConsoleRail,
  ConsoleRailItem,
} from '@/components/modules/review/console-rail';
import { useReviewSummary } from '@/hooks/review/use-review-queries';

import { consoleSections } from './sections';

/** A narrower window scrolls sideways, since documents must stay large enough to judge. */
const MIN_WIDTH = 1000;

export function ConsoleScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: summary } = useReviewSummary();
  const [current, setCurrent] = useState(consoleSections[0]);

  return (
    <ScrollView horizontal contentContainerStyle={styles.console}>
      <ConsoleRail reviewer={summary?.reviewer}>
        {consoleSections.map((section) => (
          <ConsoleRailItem
            key={section.name}
            label={t(`review.sections.${section.name}`)}
            icon={section === current ? section.selectedIcon : section.icon}
            count={summary && section.getCount?.(summary)}
            selected={section === current}
            onPress={() => setCurrent(section)}
          />
        ))}
      </ConsoleRail>
      <View style={styles.section}>
        <OfflineBanner message={t('review.offline')} />
        <current.screen />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  console: { width: '100%', minWidth: MIN_WIDTH },
  section: { flex: 1 },
});
