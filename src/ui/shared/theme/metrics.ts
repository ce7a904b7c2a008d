export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radius = { bar: 4, badge: 8, chip: 12, control: 14, card: 16, bubble: 18, sheet: 24, round: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, row: 56, border: 1 } as const;
