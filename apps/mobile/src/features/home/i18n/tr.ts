import type { en } from './en';

export const tr: typeof en = {
  tab: 'Ana sayfa',
  attention: 'Sizi bekleyenler',
  nothingWaiting: { title: 'Her şey tamam', message: 'Bu şubede bekleyen iş yok.' },
};
