import Big from 'big.js';

import type { LegalSetting, LegalSettingName } from '@/api';
import { createDecimalSchema } from '@/forms';

const units = {
  money: {
    affixes: { prefix: '₺' },
    scale: 1,
    schema: createDecimalSchema({ max: '10000000000', maxDecimals: 2, isZeroAllowed: true }),
  },
  hours: {
    affixes: {},
    scale: 1,
    schema: createDecimalSchema({ max: '744', maxDecimals: 0 }),
  },
  percent: {
    affixes: { suffix: '%' },
    scale: 100,
    schema: createDecimalSchema({ max: '100', maxDecimals: 2, isZeroAllowed: true }),
  },
} as const;

const unitNames: Record<LegalSettingName, keyof typeof units> = {
  identification_threshold: 'money',
  linked_window_hours: 'hours',
  cash_limit: 'money',
  vat_rate: 'percent',
  scrap_withholding_rate: 'percent',
  goods_withholding_rate: 'percent',
};

export const settingNames = Object.keys(unitNames) as LegalSettingName[];

/** The user's value is the API's value times `scale`. */
export function getUnit(name: LegalSettingName) {
  return { name: unitNames[name], ...units[unitNames[name]] };
}

export function getDisplayValue({ name, value }: LegalSetting): Big {
  return Big(value).times(getUnit(name).scale);
}
