export const en = {
  title: 'Evidence',
  share: 'Share evidence file',
  shareHint: 'A PDF for inspectors only',
  inspection: {
    title: 'Inspection file',
    personHint: 'All records of this customer',
    scope: 'Scope',
    scopes: { period: 'Period', person: 'Person' },
    customer: 'Customer',
    contents: 'In the file',
    records_one: '{{amount}} record',
    records_other: '{{amount}} records',
    recordsHint: 'PDFs with the ID, form and checks',
    originals_one: '{{amount}} sealed original',
    originals_other: '{{amount}} sealed originals',
    originalsHint: 'Proof that nothing has changed',
    index: 'List of records',
    indexHint: 'An Excel sheet',
    unsealed_one: '{{amount}} record is not sealed yet and is marked so in the file.',
    unsealed_other: '{{amount}} records are not sealed yet and are marked so in the file.',
    noRecords: 'No records match. Change the period or the branch.',
    prepare: 'Prepare file',
    downloading: {
      title: 'Preparing the file',
      message: 'Keep Miyar open. A long period can take several minutes.',
    },
    ready: {
      title: 'The file is ready',
      message: 'It holds personal data. Share it only with people who are entitled to see it.',
    },
    downloaded: '{{megabytes}} MB downloaded',
    share: 'Share or save',
    stop: 'Stop',
    leave: {
      title: 'Stop preparing the file?',
      message: 'What has been downloaded so far is deleted.',
    },
    failed:
      'The file could not be completed. Check your connection and the free space on your phone, then try again.',
  },
  errors: {
    export_too_large:
      'One file holds at most {{limit}} records. Choose a shorter period or one branch.',
  },
};
