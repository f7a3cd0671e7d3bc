import { noop } from 'es-toolkit';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playLightHaptic(): void {
  // The call is rejected on a device without a vibrator.
  impactAsync(ImpactFeedbackStyle.Light).catch(noop);
}
