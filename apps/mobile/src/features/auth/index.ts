export { PhoneCodeButton, PhoneCodeFields } from './PhoneCodeFields';
export { usePhoneCode, type PhoneCodeFlow, type VerifiedCode } from './usePhoneCode';
