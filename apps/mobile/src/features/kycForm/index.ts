export * from './answers';
export * from './FormPage';
export * from './FormQuestions';
export * from './PrivacyNoticeSheet';
export * from './SignatureBox';
export * from './SignedFormView';
export * from './useKycForm';
