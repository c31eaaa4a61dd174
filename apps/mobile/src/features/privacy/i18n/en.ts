export const en = {
  title: 'Personal data (KVKK)',
  export: 'Export the customer’s data',
  exportHint: 'A PDF for a customer who asks for it',
  retention: {
    until: 'Kept until {{date}}',
    endedOn: 'Retention ended on {{date}}',
    ended: 'The retention period has ended',
    rule: '{{years}} years from the last transaction',
  },
  erasable: {
    title: 'Records to erase',
    count_one: '{{amount}} record to erase',
    count_other: '{{amount}} records to erase',
    endedOn: 'Ended on {{date}}',
    notice:
      'The retention period of these records has ended. KVKK requires you to erase them, unless a court case or an inspection still needs them.',
    emptyTitle: 'Nothing to erase',
    emptyMessage:
      'A record appears here when its retention period ends. Nothing is erased without your approval.',
  },
  erasure: {
    action: 'Erase record',
    title: 'Erase this record for good?',
    message:
      'The ID details, images and signature of {{name}} are destroyed and cannot be recovered. The contact and issued documents stay.',
    confirm: 'Erase',
    done: 'Record erased',
  },
  errors: {
    retention_not_ended: 'This record cannot be erased before its retention period ends.',
    verification_backs_document:
      'A document was issued to this customer, so the record must be kept.',
  },
};
