import assert from 'node:assert';

import { getItem } from '../../src/arrays';
import { ALPHABETS, BLANK } from '../../src/inference/models';
import { GraphBuilder } from './graphBuilder';
import { addLineNormalization } from './imageGraphs';
import { type Matrix, parseTraineddata } from './traineddata';

/**
 * Tesseract stores the cell, input, forget and output gates; ONNX takes input, output, forget,
 * cell.
 */
const GATE_ORDER = [1, 3, 2, 0];
/** Tesseract stores a 3 × 3 kernel column by column. */
const KERNEL_ORDER = [0, 3, 6, 1, 4, 7, 2, 5, 8];

function getBiases(matrix: Matrix): number[] {
  return matrix.flatMap((row) => row.slice(-1));
}

/** [1, 1, 48, width] to [1, channels, 16, width / 3]. */
function addFeatureExtractor(graph: GraphBuilder, pixels: string, matrix: Matrix): string {
  const kernels = matrix.flatMap((row) => KERNEL_ORDER.map((index) => getItem(row, index)));
  const convolution = graph.addNode(
    'Conv',
    [
      pixels,
      graph.addFloats(kernels, [matrix.length, 1, 3, 3]),
      graph.addFloats(getBiases(matrix)),
    ],
    { pads: [1, 1, 1, 1] }
  );
  // Tanh is monotonic, so pooling first gives Tesseract's result with a ninth of the evaluations.
  const pooled = graph.addNode('MaxPool', [convolution], { kernel_shape: [3, 3], strides: [3, 3] });
  return graph.addNode('Tanh', [pooled]);
}

/** [steps, batch, inputs] to [steps, batch, outputs]. */
function addLstm(
  graph: GraphBuilder,
  input: string,
  gates: Matrix[],
  direction: 'forward' | 'reverse'
): string {
  const rows = GATE_ORDER.flatMap((index) => getItem(gates, index));
  const outputCount = rows.length / 4;
  const inputCount = getItem(rows, 0).length - outputCount - 1;
  const inputWeights = rows.flatMap((row) => row.slice(0, inputCount));
  const recurrentWeights = rows.flatMap((row) => row.slice(inputCount, -1));
  const biases = [...getBiases(rows), ...rows.map(() => 0)];
  const output = graph.addNode(
    'LSTM',
    [
      input,
      graph.addFloats(inputWeights, [1, rows.length, inputCount]),
      graph.addFloats(recurrentWeights, [1, rows.length, outputCount]),
      graph.addFloats(biases, [1, biases.length]),
    ],
    { hidden_size: outputCount, direction }
  );
  return graph.addNode('Squeeze', [output], { axes: [1] });
}

function addClassifier(graph: GraphBuilder, input: string, matrix: Matrix): string {
  const weights = graph.addFloats(
    matrix.flatMap((row) => row.slice(0, -1)),
    [matrix.length, getItem(matrix, 0).length - 1]
  );
  const features = graph.addNode('Squeeze', [input], { axes: [1] });
  const logits = graph.addNode('Gemm', [features, weights, graph.addFloats(getBiases(matrix))], {
    transB: 1,
  });
  return graph.addNode('Softmax', [logits]);
}

/**
 * Converts Tesseract's Turkish LSTM: `pixels` of one line to `probabilities` [width / 3, alphabet
 * length].
 */
export function buildTurkishRecognizerModel(traineddata: Buffer): Uint8Array {
  const { layers, classIndexes } = parseTraineddata(traineddata);
  const graph = new GraphBuilder(11);
  const pixels = addLineNormalization(graph, graph.addImageInput('pixels'));
  const features = addFeatureExtractor(graph, pixels, getItem(getItem(layers, 0), 0));

  // The first LSTM runs down each column, and only its last state is kept.
  const columns = graph.addNode(
    'Transpose',
    [graph.addNode('Squeeze', [features], { axes: [0] })],
    { perm: [1, 2, 0] }
  );
  const columnStates = addLstm(graph, columns, getItem(layers, 1), 'forward');
  const lastStates = graph.addNode('Gather', [columnStates, graph.addIntegers([-1])]);

  let sequence = graph.addNode('Transpose', [lastStates], { perm: [1, 0, 2] });
  sequence = addLstm(graph, sequence, getItem(layers, 2), 'forward');
  sequence = addLstm(graph, sequence, getItem(layers, 3), 'reverse');
  sequence = addLstm(graph, sequence, getItem(layers, 4), 'forward');

  const allClasses = getItem(getItem(layers, 5), 0);
  const selectedClasses = Array.from(ALPHABETS.turkishRecognizer, (character) => {
    const classIndex = character === BLANK ? allClasses.length - 1 : classIndexes.get(character);
    assert(classIndex !== undefined, `the character set lacks the character "${character}"`);
    return getItem(allClasses, classIndex);
  });
  graph.addOutput('probabilities', addClassifier(graph, sequence, selectedClasses));
  return graph.encodeModel();
}
