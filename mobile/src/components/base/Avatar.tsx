import { sum } from 'es-toolkit';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { getInitials } from '../../lib/text';
import { resolveApiPath } from '../../lib/urls';
import { type Tone, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES: Tone[] = ['info', 'success', 'highlight', 'warning'];

export interface AvatarProps {
  kind: 'person' | 'company';
  name: string;
  /** A path on the API, or the URI of a local file. */
  imageUrl: string | null;
  size?: number;
}

export function Avatar({ kind, name, imageUrl, size = 44 }: AvatarProps): React.JSX.Element {
  const { apiUrl } = useServices();
  const { fills } = useTheme();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const tone = selectTone(name);
  const frame = {
    width: size,
    height: size,
    borderRadius: size * (kind === 'person' ? 0.5 : 0.26),
    backgroundColor: fills[tone],
  };

  if (imageUrl && imageUrl !== failedUrl) {
    const uri = imageUrl.startsWith('/') ? resolveApiPath(apiUrl, imageUrl) : imageUrl;
    return (
      <Image
        source={uri}
        recyclingKey={uri}
        accessibilityLabel=""
        contentFit={kind === 'person' ? 'cover' : 'contain'}
        onError={() => setFailedUrl(imageUrl)}
        style={frame}
      />
    );
  }

  const initials = getInitials(name);
  return (
    <View aria-hidden style={[styles.placeholder, frame]}>
      {initials ? (
        <AppText
          weight="semiBold"
          color={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.35, lineHeight: size * 0.6 }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name={kind === 'person' ? 'person' : 'business'} size={size * 0.45} color={tone} />
      )}
    </View>
  );
}

function selectTone(name: string): Tone {
  const checksum = sum([...name].map((character) => character.charCodeAt(0)));
  return TONES[checksum % TONES.length] ?? 'info';
}

const styles = StyleSheet.create({ placeholder: { alignItems: 'center', justifyContent: 'center' } });
