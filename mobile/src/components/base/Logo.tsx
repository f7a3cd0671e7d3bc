import { Image } from 'expo-image';
import logoAsset from '../../../assets/logo.png';

export function Logo({ size }: { size: number }): React.JSX.Element {
  return <Image source={logoAsset} accessibilityLabel="Mauka" style={{ width: size, height: size }} />;
}
