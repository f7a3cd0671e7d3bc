import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, spacing, type Tone, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  icon?: IconName;
  text: string;
}

/** A tinted message. `children` is its action. */
export function Notice({ tone, icon = 'alert-circle-outline', text, children }: NoticeProps): React.JSX.Element {
  const { fills } = useTheme();
  useAnnouncement(tone === 'error' ? text : undefined);
  return (
    <Row style={[styles.notice, { backgroundColor: fills[tone] }]}>
      <Icon name={icon} color={tone} />
      <AppText variant="label" weight="regular" color={tone} isFlexible>
        {text}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.md, borderRadius: radius.control } });
