export * from './countries';
export * from './CountryField';
export * from './FieldRows';
export * from './labels';
export * from './names';
export * from './PrivateImage';
export * from './rules';
