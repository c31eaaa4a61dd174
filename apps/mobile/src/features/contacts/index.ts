export { ContactField } from './ContactField';
export { ContactPickerSheet } from './ContactPickerSheet';
export { PaymentMethodField, paymentMethodSchema } from './PaymentMethodField';
export { useContact } from './queries';
export { checkRegistration, RegistrationCheck } from './RegistrationCheck';
export { VerificationContactRow } from './VerificationContactRow';
