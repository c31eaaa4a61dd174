import Big from 'big.js';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { BankMovement } from '@/api';
import type { MovementSource } from '@/features/documents';
import { getBusinessDate } from '@/format';

export function isIncoming({ amount }: BankMovement): boolean {
  return Big(amount).gt(0);
}

export function canCreateDocument(movement: BankMovement): boolean {
  return !movement.is_transfer && movement.document_id === undefined;
}

/** Prefers the contact's spelling, because banks write names in capitals and cut them short. */
export function getCounterpartyName(movement: BankMovement): string | undefined {
  return movement.contact?.name ?? movement.counterparty_name;
}

/** Returns 0 on the due date and a negative number after it. */
export function countDaysLeft(dueDate: string): number {
  return differenceInCalendarDays(parseISO(dueDate), parseISO(getBusinessDate()));
}

export function toDocumentSource(movement: BankMovement): MovementSource {
  return {
    id: movement.id,
    branchId: movement.branch_id,
    amount: movement.amount,
    contactId: movement.contact?.id,
    counterpartyName: movement.counterparty_name,
    counterpartyTaxId: movement.counterparty_tax_id,
  };
}
