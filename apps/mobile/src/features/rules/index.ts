export { confirmRuleWarnings } from './confirmation';
