import { useColorScheme } from 'react-native';

/** The navy instrument panel looks the same by day and by night. */
const onPanel = {
  panelRaised: '#183760',
  onPanel: '#FFFFFF',
  onPanelMuted: '#B5CAE4',
  panelAccent: '#8FC4FF',
  panelGo: '#7FE6D2',
  panelCaution: '#FFD166',
  panelStop: '#FFA392',
  panelStopBar: '#FF5F52',
};

const light = {
  background: '#F1F4F8',
  surface: '#FFFFFF',
  surfaceMuted: '#E4E9F0',
  divider: '#DAE1E9',
  outline: '#76869A',
  text: '#0B1A2C',
  textMuted: '#435367',
  primary: '#0A47A3',
  onPrimary: '#FFFFFF',
  primarySoft: '#E2ECFB',
  go: '#00564C',
  goSoft: '#DBF4EE',
  caution: '#684100',
  cautionSoft: '#FFF0C9',
  stop: '#A5140C',
  stopSoft: '#FDE9E6',
  onStop: '#FFFFFF',
  existing: '#0A47A3',
  planned: '#FFB81F',
  markerRing: '#0B1A2C',
  panel: '#0A2140',
  chosen: '#0A2140',
  panelLine: '#5B7CA6',
  ...onPanel,
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#070E18',
  surface: '#131E2C',
  surfaceMuted: '#202E3F',
  divider: '#27374A',
  outline: '#74879D',
  text: '#F2F6FA',
  textMuted: '#AAB9CA',
  primary: '#8FC4FF',
  onPrimary: '#06172B',
  primarySoft: '#132C4B',
  go: '#7FE6D2',
  goSoft: '#0A302C',
  caution: '#FFD166',
  cautionSoft: '#35280A',
  stop: '#FF9A87',
  stopSoft: '#3D1511',
  onStop: '#070E18',
  existing: '#8FC4FF',
  planned: '#FFB81F',
  markerRing: '#070E18',
  panel: '#0E274A',
  chosen: '#27528C',
  panelLine: '#6485AF',
  ...onPanel,
};

export const palettes = { light, dark };

export function useScheme(): keyof typeof palettes {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return palettes[useScheme()];
}
