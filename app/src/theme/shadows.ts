export const shadows = {
  card: '0 1px 2px rgba(15, 23, 42, 0.06), 0 4px 12px rgba(15, 23, 42, 0.06)',
  floating: '0 6px 20px rgba(15, 23, 42, 0.25)',
} as const;
