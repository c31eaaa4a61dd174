export { PhoneCodeButton, PhoneCodeFields } from './PhoneCodeFields';
export { usePhoneCode } from './usePhoneCode';
