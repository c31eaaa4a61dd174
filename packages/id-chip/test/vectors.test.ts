import { type Card, genuineCard, SimulatedChip } from '@miyar/dev-chip';
import { hexToBytes } from '@noble/hashes/utils.js';

import { createTransportChannel, encodeCommand, Status } from '../src/apdu';
import { performBac } from '../src/bac';
import { createAesCipher } from '../src/ciphers';
import { createReadCommand, createSelectFileCommand, SELECT_APPLICATION } from '../src/commands';
import { FileId } from '../src/files';
import { hashAccessValues } from '../src/keys';
import { performPace } from '../src/pace';
import { SecureMessaging } from '../src/secureMessaging';
import { createFixedRandomSource, createScriptedTransport, formatHex } from './helpers';
import { appendixD, appendixG1, bsiExample } from './vectors';

async function collectChipResponses(
  vector: typeof appendixD | typeof appendixG1,
  files: Card['files']
) {
  const card = { holder: { ...genuineCard.holder, ...vector.accessValues }, files };
  const getRandomBytes = createFixedRandomSource(...vector.chipRandomValues);
  const transport = new SimulatedChip(card, { getRandomBytes }).connect();
  await transport.transceive(encodeCommand(SELECT_APPLICATION));
  const responses: string[] = [];
  for (const command of vector.commands) {
    responses.push(formatHex(await transport.transceive(hexToBytes(command))));
  }
  return responses;
}

describe('ICAO appendix D', () => {
  async function readCom(responses = appendixD.responses) {
    const { transport, commands } = createScriptedTransport(responses);
    const channel = createTransportChannel(transport);
    const getRandomBytes = createFixedRandomSource(...appendixD.terminalRandomValues);
    const messaging = await performBac(
      channel,
      hashAccessValues(appendixD.accessValues),
      getRandomBytes
    );
    let com = '';
    for (const command of [
      createSelectFileCommand(FileId.com),
      createReadCommand(0, 4),
      createReadCommand(4, 18),
    ]) {
      com += formatHex(
        messaging.unprotectResponse(await channel(messaging.protectCommand(command))).data
      );
    }
    return { commands, com };
  }

  test('the reader sends the published commands', async () => {
    expect((await readCom()).commands).toEqual(appendixD.commands);
  });

  test('the reader decrypts the published responses', async () => {
    expect((await readCom()).com).toBe(appendixD.com);
  });

  test('the simulated chip sends the published responses', async () => {
    expect(await collectChipResponses(appendixD, { com: hexToBytes(appendixD.com) })).toEqual(
      appendixD.responses
    );
  });

  test('a document number of over nine characters gives the published key seed', () => {
    const hash = hashAccessValues({
      documentNumber: 'D23145890734',
      birthDate: '1934-07-12',
      expiryDate: '1995-07-12',
    });

    expect(formatHex(hash.subarray(0, 16))).toBe('B366AD857DDCA2B08C0E299811714730');
  });

  test.each([
    ['authentication cryptogram', '46B9342A', '46B9342B'],
    ['protected cryptogram', '9FF0EC34', '9FF0EC35'],
  ])('the reader rejects a changed %s', async (_name, original, changed) => {
    const responses = appendixD.responses.map((response) => response.replace(original, changed));

    await expect(readCom(responses)).rejects.toMatchObject({ code: 'command_failed' });
  });
});

describe('ICAO appendix G.1', () => {
  async function collectPaceCommands(responses = appendixG1.responses) {
    const { transport, commands } = createScriptedTransport(responses);
    await performPace(
      createTransportChannel(transport),
      hexToBytes(appendixG1.cardAccess),
      hashAccessValues(appendixG1.accessValues),
      createFixedRandomSource(...appendixG1.terminalRandomValues)
    );
    return commands;
  }

  test('the reader sends the published commands', async () => {
    expect(await collectPaceCommands()).toEqual(appendixG1.commands);
  });

  test('the simulated chip sends the published responses', async () => {
    const files = { cardAccess: hexToBytes(appendixG1.cardAccess) };

    expect(await collectChipResponses(appendixG1, files)).toEqual(appendixG1.responses);
  });

  test('the reader rejects a changed chip token', async () => {
    const responses = appendixG1.responses.map((response) =>
      response.replace('3ABB9674', '3ABB9675')
    );

    await expect(collectPaceCommands(responses)).rejects.toThrow('PACE token of the chip is wrong');
  });
});

describe('AES secure messaging in the BSI worked example', () => {
  function protectFirstCommand() {
    const messaging = new SecureMessaging(
      createAesCipher(hexToBytes(bsiExample.sharedSecret), 16),
      0n
    );
    const command = messaging.protectCommand({
      header: [0x00, 0x22, 0x81, 0xb6],
      data: hexToBytes(bsiExample.commandData),
    });
    return { messaging, command };
  }

  test('the reader sends the published command', () => {
    expect(formatHex(encodeCommand(protectFirstCommand().command))).toBe(
      bsiExample.protectedCommand
    );
  });

  test('the reader takes the status from the published protected response', () => {
    const response = {
      data: hexToBytes(bsiExample.protectedResponse),
      status: Status.fileNotFound,
    };

    expect(protectFirstCommand().messaging.unprotectResponse(response).status).toBe(Status.success);
  });
});
