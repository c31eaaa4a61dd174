export const en = {
  title: 'Monthly report',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  sales: 'Sales, VAT included',
  purchases: 'Purchases',
  vat: 'VAT',
  withholding: 'Withheld',
  documentCount_one: '{{count}} document',
  documentCount_other: '{{count}} documents',
  share: 'Share Excel',
  empty: {
    title: 'No documents in this month',
    message: 'Issued invoices and expense vouchers are totalled here by branch and VAT treatment.',
  },
  email: {
    action: 'E-mail',
    title: 'Send to your accountant',
    address: 'Accountant’s e-mail address',
    hint: 'The Excel file lists your customers’ names and ID numbers.',
    send: 'Send report',
    done: 'Report sent',
  },
};
