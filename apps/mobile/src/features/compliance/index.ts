export { IdentificationSections } from './IdentificationSections';
export { IdentificationTag } from './IdentificationTag';
export { confirmCashLimit, confirmCashTransaction, offerVerification } from './issuePrompts';
export { linkVerification } from './queries';
