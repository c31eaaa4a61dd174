export * from './ThemeScope';
export * from './tokens';
