export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type Spacing = keyof typeof spacing;

export const radius = { tag: 7, control: 12, card: 14, sheet: 24, full: 999 };

export const sizes = { touchTarget: 44, control: 50, cardPadding: 14, tabBar: 60, actionBar: 76 };
