import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_600SemiBold } from '@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { AtkinsonHyperlegibleNext_800ExtraBold } from '@expo-google-fonts/atkinson-hyperlegible-next/800ExtraBold';

import { fontFamilies } from './typography';

/** The argument of expo-font's `useFonts`. */
export const fontAssets = {
  [fontFamilies.regular]: AtkinsonHyperlegibleNext_400Regular,
  [fontFamilies.semiBold]: AtkinsonHyperlegibleNext_600SemiBold,
  [fontFamilies.bold]: AtkinsonHyperlegibleNext_700Bold,
  [fontFamilies.extraBold]: AtkinsonHyperlegibleNext_800ExtraBold,
};
