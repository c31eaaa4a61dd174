import { screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import type { Profile } from '@/api';
import { FormScreen, useSchemaForm } from '@/forms';
import { buildSeries, mainBranch, mockApi, renderScreen, staffProfile } from '@/testing';

import { seriesChoiceSchema } from './schema';
import { SeriesField } from './SeriesField';

const schema = z.object({ series_id: seriesChoiceSchema });
const defaultSeries = buildSeries({ default_for_branch_ids: [mainBranch.id] });
const einvoiceSeries = buildSeries({ prefix: 'KPF', kind: 'e_invoice' });

interface EditorProps {
  readonly seriesId: string;
  readonly onSubmit: (seriesId: string | undefined) => void;
}

function Editor({ seriesId, onSubmit }: EditorProps) {
  const form = useSchemaForm(schema, { series_id: seriesId });
  return (
    <FormScreen title="Invoice" form={form} onSubmit={({ series_id }) => onSubmit(series_id)}>
      <SeriesField
        control={form.control}
        name="series_id"
        kind="e_archive"
        branchId={mainBranch.id}
      />
    </FormScreen>
  );
}

async function renderEditor({
  seriesId = '',
  profile,
}: { seriesId?: string; profile?: Profile } = {}) {
  const onSubmit = jest.fn();
  mockApi('get', '/series', { items: [defaultSeries, einvoiceSeries] });
  const { user } = await renderScreen(<Editor seriesId={seriesId} onSubmit={onSubmit} />, {
    profile,
  });
  return { user, onSubmit };
}

async function typeNewPrefix(prefix: string) {
  const view = await renderEditor();
  await view.user.press(screen.getByRole('radio', { name: 'Other' }));
  await view.user.press(screen.getByRole('button', { name: 'Add series' }));
  await view.user.paste(screen.getByLabelText('Series code'), prefix);
  return view;
}

test('is hidden from staff', async () => {
  await renderEditor({ profile: staffProfile });

  expect(screen.queryByRole('radio', { name: 'Other' })).toBeNull();
});

test('shows the next number of the branch default', async () => {
  await renderEditor();

  expect(await screen.findByText('Next number: KPC2027000000001')).toBeOnTheScreen();
});

test('requires a series once Other is selected', async () => {
  const { user } = await renderEditor();

  await user.press(screen.getByRole('radio', { name: 'Other' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Select a series or add one.')).toBeOnTheScreen();
});

test('clears a series of another kind', async () => {
  const { user } = await renderEditor({ seriesId: einvoiceSeries.id });

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Select a series or add one.')).toBeOnTheScreen();
});

test('previews the first number of a short prefix', async () => {
  await typeNewPrefix('b');

  expect(screen.getByText(/^B0020\d\d000000001$/)).toBeOnTheScreen();
});

test('rejects a prefix with a Turkish letter', async () => {
  await typeNewPrefix('ŞB');

  expect(await screen.findByText(/without Turkish letters/)).toBeOnTheScreen();
});

test('selects a series as soon as it is added', async () => {
  const newSeries = buildSeries({ prefix: 'B00' });
  mockApi('post', '/series', newSeries);
  const { user, onSubmit } = await typeNewPrefix('B');
  mockApi('get', '/series', { items: [newSeries, defaultSeries] });

  await user.press(screen.getByRole('button', { name: 'Save and select' }));
  await screen.findByRole('button', { name: 'Other series: B00' });
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith(newSeries.id));
});
