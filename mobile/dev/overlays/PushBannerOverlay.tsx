import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../src/components/base/AppText';
import { Card } from '../../src/components/base/Card';
import { Column, Row } from '../../src/components/base/Layout';
import { Logo } from '../../src/components/base/Logo';
import { spacing } from '../../src/theme';
import { createOverlayStore } from './overlayStore';

const BANNER_DURATION_MS = 8_000;

interface PushBanner {
  title: string;
  body: string;
  onPress: () => void;
}

const { setContent, useContent } = createOverlayStore<PushBanner>();

export function showPushBanner(banner: PushBanner): void {
  setContent(banner, BANNER_DURATION_MS);
}

/** Stands in for the banner that the phone draws for a push. */
export function PushBannerOverlay(): React.JSX.Element | null {
  const banner = useContent();
  const insets = useSafeAreaInsets();
  if (!banner) {
    return null;
  }

  const openPush = (): void => {
    setContent(null);
    banner.onPress();
  };

  return (
    <View style={[styles.container, { top: insets.top + spacing.sm }]}>
      <Card onPress={openPush} aria-label={`Push notification: ${banner.title}. ${banner.body}`} style={styles.banner}>
        <Row gap="md">
          <Logo size={38} />
          <Column isFlexible>
            <AppText variant="label" weight="semiBold" numberOfLines={1}>
              {banner.title}
            </AppText>
            <AppText variant="caption" numberOfLines={2}>
              {banner.body}
            </AppText>
          </Column>
          <AppText variant="caption" color="textSecondary">
            now
          </AppText>
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.sm, right: spacing.sm },
  banner: { borderRadius: 20, boxShadow: '0 8px 24px rgba(0, 0, 0, 0.25)' },
});
