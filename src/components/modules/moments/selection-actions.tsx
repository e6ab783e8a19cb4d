import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { spacing } from '@/config/theme';
import type { MomentSelection } from '@/hooks/moments/use-moment-selection';
import { useAndroidBack } from '@/hooks/use-android-back';

import { DeleteMomentsSheet } from './delete-moments-sheet';
import { EditAudienceSheet } from './edit-audience-sheet';

/** The actions for the selected Moments. Android back ends the selection. */
export function SelectionActions({
  selection,
}: {
  selection: MomentSelection;
}): ReactElement {
  const { t } = useTranslation();
  const { selectedMoments, stopSelecting } = selection;
  const [openSheet, setOpenSheet] = useState<'audience' | 'deletion' | null>(
    null,
  );
  const closeSheet = (): void => setOpenSheet(null);
  const buttonProps = {
    disabled: selectedMoments.length === 0,
    style: styles.button,
  };

  useAndroidBack(stopSelecting);

  return (
    <View style={styles.row}>
      <Button
        {...buttonProps}
        variant="dangerSecondary"
        label={t('common.delete')}
        onPress={() => setOpenSheet('deletion')}
      />
      <Button
        {...buttonProps}
        label={t('moments.mine.audience')}
        onPress={() => setOpenSheet('audience')}
      />
      {openSheet === 'audience' && (
        <EditAudienceSheet
          moments={selectedMoments}
          onSaved={stopSelecting}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'deletion' && (
        <DeleteMomentsSheet
          momentIds={selectedMoments.map(({ id }) => id)}
          onDeleted={stopSelecting}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
