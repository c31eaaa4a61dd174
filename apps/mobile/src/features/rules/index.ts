export { confirmRuleWarnings, confirmWarnings, getUnacknowledgedWarnings } from './confirmation';
