import {
  type ChipOptions,
  createFailure,
  createSuccess,
  genuineCard,
  replaceFiles,
  SimulatedChip,
} from '@miyar/dev-chip';
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';

import { type ApduTransport, Instruction, type Response, Status } from '../src/apdu';
import { NO_BYTES } from '../src/bytes';
import { createReader, getFile, interceptResponses, readCard } from './helpers';

const expectedFiles = { ...genuineCard.files, com: undefined };

function overrideReads(
  editResponse: (response: Response, requestedLength: number) => Response
): ChipOptions {
  return {
    overrideResponse: ({ header, responseLength }, response) =>
      header[1] === Instruction.readBinary ? editResponse(response, responseLength) : response,
  };
}

function overrideEndOfFile(editResponse: (response: Response) => Response): ChipOptions {
  return overrideReads((response) =>
    response.status === Status.endOfFile ? editResponse(response) : response
  );
}

describe.each([
  ['protects errors', false],
  ['ends the session on an error', true],
])('a chip that %s', (_name, endsSessionOnError) => {
  test.each([
    ['9000', overrideEndOfFile(({ data }) => createSuccess(data))],
    ['6282 without data', overrideEndOfFile(() => createFailure(Status.endOfFile))],
    ['6700', overrideEndOfFile(() => createFailure(Status.wrongLength))],
    ['6B00', overrideEndOfFile(() => createFailure(Status.offsetOutsideFile))],
    [
      '6Cxx',
      overrideEndOfFile(({ data }) => createFailure(Status.wrongResponseLength + data.length)),
    ],
  ])('is read when a length past the end of a file gives %s', async (_status, options) => {
    expect((await readCard(genuineCard, { ...options, endsSessionOnError })).files).toEqual(
      expectedFiles
    );
  });

  test('is read when it rejects blocks of over 100 bytes', async () => {
    const options = overrideReads((response, length) =>
      length > 100 ? createFailure(Status.wrongLength) : response
    );

    expect((await readCard(genuineCard, { ...options, endsSessionOnError })).files).toEqual(
      expectedFiles
    );
  });

  test('is read past a missing file', async () => {
    const { files } = await readCard(replaceFiles(genuineCard, { dg12: undefined }), {
      endsSessionOnError,
    });

    expect(files.dg2).toEqual(getFile('dg2'));
  });
});

test('a chip that returns fewer bytes than requested is read', async () => {
  const options = overrideReads(({ data }) => createSuccess(data.subarray(0, 64)));

  expect((await readCard(genuineCard, options)).files).toEqual(expectedFiles);
});

test.each(['6982', '6987', '6988'])(
  'a command is repeated in a new session after an unprotected %s',
  async (status) => {
    let readCount = 0;
    const options = overrideReads((response) =>
      ++readCount === 20 ? createFailure(parseInt(status, 16)) : response
    );

    expect((await readCard(genuineCard, { ...options, endsSessionOnError: true })).files).toEqual(
      expectedFiles
    );
  }
);

test('responses that arrive in parts with 61xx are joined', async () => {
  const connection = new SimulatedChip(genuineCard).connect();
  let pending = NO_BYTES;
  const transceive: ApduTransport['transceive'] = async (command) => {
    const response =
      command[1] === Instruction.getResponse ? pending : await connection.transceive(command);
    pending = response.subarray(0x40);
    return pending.length > 2
      ? concatBytes(response.subarray(0, 0x40), hexToBytes('6140'))
      : response;
  };

  expect((await createReader().readCard({ ...connection, transceive })).files).toEqual(
    expectedFiles
  );
});

test('an endless sequence of 61xx is an error', async () => {
  const transport = {
    supportsExtendedLength: false,
    transceive: () => Promise.resolve(hexToBytes('6100')),
  };

  await expect(createReader().readCard(transport)).rejects.toMatchObject({
    code: 'command_failed',
  });
});

test('a file that ends before its declared length is an error', async () => {
  const card = replaceFiles(genuineCard, { dg2: getFile('dg2').subarray(0, 1000) });

  await expect(readCard(card)).rejects.toMatchObject({ code: 'command_failed' });
});

test('data that the chip marks as possibly corrupt is an error that names the status', async () => {
  const options = overrideReads(({ data }) => ({ data, status: 0x6281 }));

  await expect(readCard(genuineCard, options)).rejects.toThrow('status 6281');
});

test('an unprotected 9000 inside a session is an error', async () => {
  const transport = interceptResponses(
    new SimulatedChip(genuineCard).connect(),
    (response, commandIndex) => (commandIndex === 20 ? hexToBytes('9000') : response)
  );

  await expect(createReader().readCard(transport)).rejects.toThrow('MAC is missing');
});
