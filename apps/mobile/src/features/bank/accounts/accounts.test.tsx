import { screen, waitFor } from '@testing-library/react-native';

import { ApiError, type BankAccount } from '@/api';
import type { PickedFile } from '@/device/filePicker';
import { createQrScanner, mockApi, renderScreen, secondBranch, staffProfile } from '@/testing';
import { bankAccount } from '@/testing/bank';

import { AccountEditorScreen } from './AccountEditorScreen';
import { AccountScreen } from './AccountScreen';
import { HomeAccounts } from './HomeAccounts';
import { QrCodesScreen } from './QrCodesScreen';
import { ScanQrScreen } from './ScanQrScreen';
import { StatementImportScreen } from './StatementImportScreen';

const params = { id: bankAccount.id };

function mockAccounts(...items: BankAccount[]) {
  mockApi('get', '/bank-accounts', { items });
}

beforeEach(() => mockAccounts(bankAccount));

describe('Home', () => {
  test('shows only the accounts of the active branch', async () => {
    mockAccounts(bankAccount, { ...bankAccount, id: 'account-2', branch_id: secondBranch.id });

    await renderScreen(<HomeAccounts />);

    expect(await screen.findAllByText('₺1,284,350.00')).toHaveLength(1);
  });

  test('opens the movements of one account', async () => {
    const { user, getUrl } = await renderScreen(<HomeAccounts />);

    await user.press(await screen.findByRole('button', { name: 'Movements' }));

    expect(getUrl()).toBe('/bank?account=account-1');
  });

  test('marks only the card whose refresh failed', async () => {
    const failedAccount = {
      ...bankAccount,
      id: 'account-2',
      refresh_error: 'unavailable' as const,
    };
    mockApi('post', '/bank-accounts/refresh', { items: [bankAccount, failedAccount] });
    const { user } = await renderScreen(<HomeAccounts />);

    await user.press(await screen.findByRole('button', { name: 'Refresh' }));

    expect(await screen.findAllByText('Refresh failed')).toHaveLength(1);
  });
});

describe('editor', () => {
  async function fillEditor(iban: string) {
    mockApi('get', '/banks', { items: [{ code: '00062', name: 'Garanti BBVA' }] });
    const { user } = await renderScreen(<AccountEditorScreen />);
    await user.paste(screen.getByLabelText('IBAN'), iban);
    await user.paste(screen.getByLabelText('Account name'), 'Ana hesap');
    return { pressSave: () => user.press(screen.getByRole('button', { name: 'Save' })) };
  }

  test('names the bank of the IBAN', async () => {
    await fillEditor(bankAccount.iban);

    expect(await screen.findByText('Garanti BBVA')).toBeOnTheScreen();
  });

  test('asks for the bank name when its code is unknown', async () => {
    await fillEditor('TR470000100100000350930001');

    expect(await screen.findByLabelText('Bank name')).toBeOnTheScreen();
  });

  test('rejects wrong check digits', async () => {
    const { pressSave } = await fillEditor('TR510006209999000000000003');

    await pressSave();

    expect(await screen.findByText(/This IBAN is not valid/)).toBeOnTheScreen();
  });

  test.each(['İBAN: tr50 0006 2099 9900 0000 0000 03', '500006209999000000000003'])(
    'accepts %s',
    async (text) => {
      const requests = mockApi('post', '/bank-accounts', bankAccount);
      const { pressSave } = await fillEditor(text);

      await pressSave();

      await waitFor(() => expect(requests[0]?.body).toMatchObject({ iban: bankAccount.iban }));
    }
  );
});

test('hides the management of an account from staff', async () => {
  await renderScreen(<AccountScreen />, { params, profile: staffProfile });

  await screen.findByText('Account holder');
  expect(screen.queryByRole('button', { name: /Edit|Import|Scan|Delete/ })).not.toBeOnTheScreen();
});

describe('QR codes', () => {
  test('shows a bank code with its warning before the IBAN code', async () => {
    mockAccounts({
      ...bankAccount,
      qr_codes: [{ id: 'code-1', payload: '7502', amount: '300', warnings: ['fixed_amount'] }],
    });

    await renderScreen(<QrCodesScreen />, { params });

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'This code always asks for ₺300.00.'
    );
  });

  test('shares the holder, bank and IBAN', async () => {
    const { user, adapters } = await renderScreen(<QrCodesScreen />, { params });

    await user.press(await screen.findByRole('button', { name: 'Share' }));

    expect(adapters.sharing.shareText).toHaveBeenCalledWith(
      'Örnek Kuyumculuk\nGaranti BBVA\nTR50 0006 2099 9900 0000 0000 03'
    );
  });

  test('sends a rejected code once while it stays in view', async () => {
    const requests = mockApi(
      'post',
      '/bank-accounts/{id}/qr-codes',
      new ApiError('qr_code_other_account')
    );
    const { user } = await renderScreen(<ScanQrScreen />, {
      params,
      adapters: { qrScanner: createQrScanner('7502') },
    });
    const cameraFrame = await screen.findByRole('button', { name: 'Camera frame' });
    await user.press(cameraFrame);
    await screen.findByText('This QR code belongs to another IBAN.');

    await user.press(cameraFrame);

    expect(requests).toHaveLength(1);
  });
});

describe('statement import', () => {
  async function chooseFile(
    file: PickedFile = { status: 'picked', name: 'ekstre.xls', bytes: Uint8Array.of(1) }
  ) {
    const { user } = await renderScreen(<StatementImportScreen />, {
      params,
      adapters: { pickFile: () => Promise.resolve(file) },
    });
    await user.press(await screen.findByRole('button', { name: 'Choose file' }));
  }

  test('reports the added and skipped rows', async () => {
    mockApi('post', '/bank-accounts/{id}/statements', {
      added_count: 1200,
      skipped_count: 34,
      balance_gap_count: 0,
    });

    await chooseFile();

    expect(await screen.findByText('1,200')).toBeOnTheScreen();
    expect(screen.getByText('34')).toBeOnTheScreen();
  });

  test('names the row that cannot be read', async () => {
    mockApi(
      'post',
      '/bank-accounts/{id}/statements',
      new ApiError('statement_date_invalid', { params: { row: 17, value: '31/02/2026' } })
    );

    await chooseFile();

    expect(
      await screen.findByText('The date on row 17 cannot be read: “31/02/2026”.')
    ).toBeOnTheScreen();
  });

  test('refuses an oversized file on the phone', async () => {
    await chooseFile({ status: 'too_large' });

    expect(await screen.findByText(/up to 20 MB/)).toBeOnTheScreen();
  });
});
