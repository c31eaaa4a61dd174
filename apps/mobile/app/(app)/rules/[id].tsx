export { EditRuleScreen as default } from '@/features/rules/RuleEditorScreen';
