export { IdentificationSections } from './IdentificationSections';
export { IdentificationTag } from './IdentificationTag';
export { confirmCashLimit, offerVerification } from './issuePrompts';
export { linkVerification } from './queries';
