export * from './binding';
export * from './FormScreen';
export * from './PasswordField';
export * from './schemas';
export * from './selectionFields';
export * from './textFields';
export * from './useSchemaForm';
export * from './useSubmit';
