import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/modules/media/media-image';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { avatarGradients, radii, sizes } from '@/config/theme';
import { toAvatarSource } from '@/services/media/media-item';
import { getInitials } from '@/utils/initials';

const INITIALS_SIZE_RATIO = 0.36;

interface Props {
  /** Selects the gradient, so that a user has the same color everywhere. */
  id: string;
  name: string;
  size?: number;
  photoUrl?: string | null;
  /** Replaces the initials. */
  icon?: IconName;
}

function getGradient(id: string): (typeof avatarGradients)[number] {
  const checksum = [...id].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );

  return (
    avatarGradients[checksum % avatarGradients.length] ?? avatarGradients[0]
  );
}

/** Decorative: the name is always shown or announced beside it. */
export function Avatar({
  id,
  name,
  size = sizes.touchTarget,
  photoUrl,
  icon,
}: Props): ReactElement {
  const fontSize = Math.round(size * INITIALS_SIZE_RATIO);

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <LinearGradient
        colors={getGradient(id)}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={styles.gradient}
      >
        {icon ? (
          <Icon name={icon} size={size / 2} color="onPrimary" />
        ) : (
          <Text
            weight="bold"
            color="onPrimary"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.25 }}
          >
            {getInitials(name)}
          </Text>
        )}
      </LinearGradient>
      {photoUrl ? (
        <MediaImage
          source={toAvatarSource(photoUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { overflow: 'hidden', borderRadius: radii.pill },
  gradient: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
