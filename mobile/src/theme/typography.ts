import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

export const fontFamilies = { regular: 'Inter-Regular', medium: 'Inter-Medium', semiBold: 'Inter-SemiBold' };
export type FontWeight = keyof typeof fontFamilies;

export const fontAssets = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.medium]: Inter_500Medium,
  [fontFamilies.semiBold]: Inter_600SemiBold,
};

export const typography = {
  hero: { fontSize: 30, lineHeight: 37, fontFamily: fontFamilies.semiBold },
  display: { fontSize: 24, lineHeight: 30, fontFamily: fontFamilies.semiBold },
  header: { fontSize: 20, lineHeight: 26, fontFamily: fontFamilies.semiBold },
  title: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.semiBold },
  body: { fontSize: 15, lineHeight: 21, fontFamily: fontFamilies.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.medium },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  tag: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.medium },
};
export type TextVariant = keyof typeof typography;
