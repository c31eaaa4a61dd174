export const en = {
  title: 'Rules',
  new: 'New rule',
  edit: 'Edit rule',
  search: 'Search rules',
  selectContact: 'Select a contact',
  descriptionContains: 'Description has “{{text}}”',
  conditionRequired: 'Enter a name, a tax ID or a match text.',
  confirmationTitle_one: 'Warning',
  confirmationTitle_other: '{{count}} warnings',
  sections: {
    party: 'Person or company',
    movement: 'Bank movement',
  },
  fields: {
    warning: 'Warning message',
    warningHint: 'Must be confirmed before a document is created.',
    partyName: 'Name',
    partyTaxId: 'Tax ID',
    partyTaxIdHint: 'Tells apart two parties with the same name.',
    matchText: 'Match text',
    matchTextHint: 'Warns whenever a movement’s description contains this text.',
  },
  empty: {
    title: 'No rules yet',
    message:
      'A rule shows your warning before anyone creates a document for that person or company.',
  },
  deletion: {
    action: 'Delete rule',
    title: 'Delete this rule?',
    message: 'Its warning will no longer be shown.',
    done: 'Rule deleted',
  },
  errors: {
    rule_warning_unacknowledged:
      'A warning applies to this document. Try again to read and confirm it.',
  },
};
