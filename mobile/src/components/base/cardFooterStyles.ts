import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

/** The corner button is a sibling of its card, because screen readers cannot reach a button inside a button. */
export const cardFooterStyles = StyleSheet.create({
  footer: { minHeight: spacing.xl, paddingRight: spacing.xxl, marginBottom: -2 },
  cornerButton: { position: 'absolute', right: spacing.xs, bottom: 3 },
});
