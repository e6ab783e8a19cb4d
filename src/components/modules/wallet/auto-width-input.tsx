import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { TextInput, type TextInputProps } from '@/components/ui/text-input';
import { COMPACT_MAX_FONT_SCALE, sizes } from '@/config/theme';

interface Props extends TextInputProps {
  font: { fontFamily: string; fontSize: number };
}

/** A single-line input that is as wide as its text, which an invisible copy measures. */
export function AutoWidthInput({ font, ...inputProps }: Props): ReactElement {
  const { fontFamily, fontSize } = font;

  return (
    <View style={styles.container}>
      <Text
        aria-hidden
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={[
          styles.copy,
          { fontFamily, fontSize, lineHeight: fontSize * 1.25 },
        ]}
      >
        {inputProps.value || inputProps.placeholder}
      </Text>
      <TextInput
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        {...inputProps}
        // The extra width fits a new character until the copy has been laid out again.
        style={[styles.input, { fontFamily, fontSize, right: -fontSize }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    justifyContent: 'center',
  },
  copy: { opacity: 0 },
  input: { position: 'absolute', top: 0, bottom: 0, left: 0, padding: 0 },
});
