import { buildListEntries } from './listEntries';

const items = [
  { id: 'a', day: 'Today' },
  { id: 'b', day: 'Today' },
  { id: 'c', day: 'Yesterday' },
];

test('starts a labelled section where the label changes', () => {
  expect(buildListEntries(items, (item) => item.day)).toMatchObject([
    { label: 'Today' },
    { key: 'a', isFirst: true, isLast: false },
    { key: 'b', isFirst: false, isLast: true },
    { label: 'Yesterday' },
    { key: 'c', isFirst: true, isLast: true },
  ]);
});

test('builds one section without a label by default', () => {
  expect(buildListEntries(items)).toMatchObject([
    { key: 'a', isFirst: true, isLast: false },
    { key: 'b', isFirst: false, isLast: false },
    { key: 'c', isFirst: false, isLast: true },
  ]);
});
