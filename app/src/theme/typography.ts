import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

export const fontFiles = {
  MaterialDesignIcons,
  IBMPlexSans_400Regular,
  IBMPlexSans_500Medium,
  IBMPlexSans_600SemiBold,
};

export const fonts = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
} satisfies Record<string, keyof typeof fontFiles>;

export const textStyles = {
  reading: { fontFamily: fonts.medium, fontSize: 64, lineHeight: 72, letterSpacing: -2.5 },
  display: { fontFamily: fonts.semibold, fontSize: 36, lineHeight: 42, letterSpacing: -0.6 },
  title: { fontFamily: fonts.semibold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  figure: { fontFamily: fonts.medium, fontSize: 24, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  label: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22, letterSpacing: 0 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24, letterSpacing: 0 },
  caption: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20, letterSpacing: 0 },
  small: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 16, letterSpacing: 0 },
};
