export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { control: 8, card: 12, hero: 16, sheet: 20, pill: 999 };

export const TOUCH_TARGET_SIZE = 48;
