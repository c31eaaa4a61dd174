import { type BlockCipherMode, CBC, DESAlgo, TripleDESAlgo, WordArray } from 'crypto-es';

export const DES_BLOCK_SIZE = 8;

const WORDS_PER_BLOCK = 2;
const ZERO_IV = [0, 0];

function processBlocks(mode: BlockCipherMode, blocks: Uint8Array): number[] {
  const { words } = new WordArray(blocks);
  for (let offset = 0; offset < words.length; offset += WORDS_PER_BLOCK) {
    mode.processBlock(words, offset);
  }
  return words;
}

function convertToBytes(words: number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(words.length * 4));
  words.forEach((word, index) => view.setInt32(index * 4, word));
  return new Uint8Array(view.buffer);
}

/** Two-key 3DES in CBC mode with a zero IV, on whole blocks. The key schedules are computed once. */
export function createTripleDes(key: Uint8Array) {
  const tripleDes = TripleDESAlgo.createEncryptor(new WordArray(key));
  const singleDes = DESAlgo.createEncryptor(new WordArray(key.subarray(0, DES_BLOCK_SIZE)));
  return {
    encryptBlocks: (blocks: Uint8Array) =>
      convertToBytes(processBlocks(CBC.createEncryptor(tripleDes, ZERO_IV), blocks)),
    decryptBlocks: (blocks: Uint8Array) =>
      convertToBytes(processBlocks(CBC.createDecryptor(tripleDes, ZERO_IV), blocks)),
    /** ISO/IEC 9797-1 MAC algorithm 3: a DES CBC-MAC whose last block is encrypted with 3DES. */
    computeRetailMac: (blocks: Uint8Array) => {
      const chain = processBlocks(
        CBC.createEncryptor(singleDes, ZERO_IV),
        blocks.subarray(0, -DES_BLOCK_SIZE)
      );
      const lastIv = chain.length > 0 ? chain.slice(-WORDS_PER_BLOCK) : ZERO_IV;
      return convertToBytes(
        processBlocks(CBC.createEncryptor(tripleDes, lastIv), blocks.subarray(-DES_BLOCK_SIZE))
      );
    },
  };
}
