export const space = { hair: 2, xs: 4, icon: 6, s: 8, m: 12, l: 16, xl: 20, xxl: 32 };

export type Space = keyof typeof space;

export const radius = { bar: 4, badge: 8, tile: 12, control: 14, card: 18, panel: 24, full: 999 };

/** The controls are large enough to be tapped with gloves. */
export const size = { target: 48, control: 56, largeControl: 64, tile: 72, badge: 28 };

export const iconSize = { inline: 18, button: 22, tab: 24, header: 26, hero: 40 };
