export const en = {
  states: { verified: 'Verified', incomplete: 'Incomplete', unverified: 'Not verified' },
  representative: 'Representative',
  inOtherBranch: 'The record is in another branch.',
  chooseRecord: 'Choose an existing record',
  units: { money: '₺{{value}}', hours: '{{value}} h', percent: '{{value}}%' },
  threshold: {
    title: 'Verify the customer first',
    message:
      'Their linked transactions total {{total}}. From {{limit}}, the law requires a complete verification.',
    action: 'Verify now',
  },
  cashLimit: {
    title: 'Above the cash limit',
    message:
      'Today’s cash with this customer totals {{total}}. Above {{limit}}, payment must go through a bank or card, or both sides can be fined.',
    action: 'Issue anyway',
    saveAction: 'Save anyway',
  },
  owners: {
    title: 'Beneficial owners',
    add: 'Add a beneficial owner',
    definition: 'A holder of more than 25%, or else whoever controls the company.',
    share: 'Share',
    removeTitle: 'Remove {{name}}?',
  },
  settings: {
    title: 'Legal limits and rates',
    explanation:
      'When the law changes, enter the new value with its start date. Issued documents do not change.',
    effectiveFrom: 'From {{date}}',
    scheduled: 'Scheduled',
    newValue: 'New value',
    startDate: 'Start date',
    pastDate: 'Enter today or a later date.',
    removeTitle: 'Remove this value?',
    removeMessage: 'The previous value will apply instead.',
    names: {
      identification_threshold: 'Identification threshold',
      linked_window_hours: 'Linked transactions',
      cash_limit: 'Cash limit',
      vat_rate: 'VAT rate',
      scrap_withholding_rate: 'Withholding on scrap',
      goods_withholding_rate: 'Withholding on other goods',
    },
    descriptions: {
      identification_threshold:
        'In sectors that MASAK regulates, a customer whose linked transactions reach this amount must be verified first.',
      linked_window_hours:
        'A customer’s documents within this many hours are added up, across all branches.',
      cash_limit: 'Cash above this amount with one customer on one day needs a confirmation.',
      vat_rate: 'Applies to the taxable part of each invoice line.',
      scrap_withholding_rate: 'Withheld when you buy scrap from a tax-exempt trader.',
      goods_withholding_rate: 'Withheld when you buy other goods from a tax-exempt trader.',
    },
  },
  errors: {
    identification_required: 'This amount needs a complete verification of the customer.',
    customer_blocked: 'This cannot be done for this customer. A manager can see why.',
    cash_limit_exceeded: 'This is above the cash limit and needs a confirmation.',
    verification_link_mismatch: 'The name on this record does not match the contact.',
    sector_locked:
      'Your sealed records must be kept under MASAK’s rules, so the sector must stay one that they cover.',
    contact_not_company: 'Only a company has beneficial owners.',
  },
};
