/** Parses the LSTM part of a Tesseract `.traineddata` file with 8-bit weights. */
import { getItem } from '../../src/arrays';

const NETWORK_ENTRY = 17;
const CHARACTER_SET_ENTRY = 21;
const RECODER_ENTRY = 22;
const HAS_LEARNING_RATES_FLAG = 64;

/** One row per output: the input weights, any recurrent weights, then the bias. */
export type Matrix = number[][];

export interface Traineddata {
  /** The matrices of each layer that has weights, from input to output. */
  layers: Matrix[][];
  classIndexes: Map<string, number>;
}

class ByteReader {
  constructor(
    private readonly buffer: Buffer,
    private offset: number
  ) {}

  readBytes(length: number): Buffer {
    this.offset += length;
    return this.buffer.subarray(this.offset - length, this.offset);
  }

  readInt32(): number {
    return this.readBytes(4).readInt32LE();
  }

  readString(): string {
    return this.readBytes(this.readInt32()).toString();
  }

  readLine(): string {
    return this.readBytes(this.buffer.indexOf('\n', this.offset) + 1 - this.offset).toString();
  }
}

function readMatrix(reader: ByteReader): Matrix {
  reader.readBytes(1); // Storage mode.
  const rowCount = reader.readInt32();
  const columnCount = reader.readInt32();
  reader.readBytes(1); // Default element.
  const rows = Array.from({ length: rowCount }, () =>
    Int8Array.from(reader.readBytes(columnCount))
  );
  reader.readInt32(); // Scale count, equal to rowCount.
  return rows.map((row) => {
    const scale = reader.readBytes(8).readDoubleLE();
    return Array.from(row, (value) => value * scale);
  });
}

function readLayers(reader: ByteReader): Matrix[][] {
  reader.readBytes(1); // Zero: the type follows as a string.
  const type = reader.readString();
  reader.readBytes(2); // Training state.
  const flags = reader.readInt32();
  reader.readBytes(12); // Input, output and weight counts.
  reader.readString(); // Layer name.

  switch (type) {
    case 'Input':
      reader.readBytes(20); // Input shape.
      return [];
    case 'Convolve':
    case 'Maxpool':
      reader.readBytes(8); // Window size.
      return [];
    case 'Tanh':
    case 'Softmax':
      return [[readMatrix(reader)]];
    case 'LSTM':
    case 'SummLSTM':
      reader.readInt32(); // Input count including the recurrent inputs.
      return [Array.from({ length: 4 }, () => readMatrix(reader))];
    case 'Series':
    case 'XYTranspose':
    case 'RTLReversed': {
      const children = Array.from({ length: reader.readInt32() }, () => readLayers(reader));
      if (flags & HAS_LEARNING_RATES_FLAG) reader.readBytes(4 * reader.readInt32());
      return children.flat();
    }
    default:
      throw new Error(`unsupported Tesseract layer type "${type}"`);
  }
}

function readClassIndexes(characterSet: ByteReader, recoder: ByteReader): Map<string, number> {
  characterSet.readLine(); // Character count, which the recoder repeats.
  const entries = Array.from({ length: recoder.readInt32() }, (_, index): [string, number] => {
    const character = getItem(characterSet.readLine().split(' '), 0);
    recoder.readBytes(1); // Normalization flag.
    const classIndex = recoder.readBytes(4 * recoder.readInt32()).readInt32LE();
    return [index === 0 ? ' ' : character, classIndex];
  });
  return new Map(entries);
}

export function parseTraineddata(buffer: Buffer): Traineddata {
  const openEntry = (index: number) =>
    new ByteReader(buffer, Number(buffer.readBigInt64LE(4 + 8 * index)));
  return {
    layers: readLayers(openEntry(NETWORK_ENTRY)),
    classIndexes: readClassIndexes(openEntry(CHARACTER_SET_ENTRY), openEntry(RECODER_ENTRY)),
  };
}
