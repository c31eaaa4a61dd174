import assert from 'node:assert';

import { sumBy } from '../../src/arrays';
import { addDocumentNetwork, CLASS_COUNT, INVERTED_CLASS, WEIGHT_SHAPES } from './documentNetwork';
import { GraphBuilder } from './graphBuilder';

function countWeights(shapes: typeof WEIGHT_SHAPES): number {
  return sumBy(shapes, ([rowCount, columnCount]) => rowCount * columnCount);
}

/**
 * `pixels` of one line to `probabilities` [1, width / 4, alphabet length] and `invertedCount`, the
 * expected number of frames with an inverted character. `weightBytes` holds the float32 matrices of
 * `WEIGHT_SHAPES`, row by row.
 */
export function buildDocumentRecognizerModel(weightBytes: Uint8Array): Uint8Array {
  const values = new Float32Array(Uint8Array.from(weightBytes).buffer);
  assert.equal(
    values.length,
    countWeights(WEIGHT_SHAPES),
    'weightBytes does not match WEIGHT_SHAPES'
  );
  const graph = new GraphBuilder(20);
  const weights = WEIGHT_SHAPES.map((shape, index) => {
    const start = countWeights(WEIGHT_SHAPES.slice(0, index));
    return graph.addFloats(values.subarray(start, start + countWeights([shape])), shape);
  });
  const logits = addDocumentNetwork(graph, graph.addImageInput('pixels'), weights).classifier
    .product;

  const addClassSlice = (tensor: string, start: number, end: number) =>
    graph.addNode('Slice', [
      tensor,
      ...[start, end, -1].map((value) => graph.addIntegers([value])),
    ]);
  const inverted = addClassSlice(graph.addNode('Softmax', [logits]), INVERTED_CLASS, CLASS_COUNT);
  graph.addOutput('invertedCount', graph.addNode('ReduceSum', [inverted]));
  graph.addOutput(
    'probabilities',
    graph.addNode('Softmax', [addClassSlice(logits, 0, INVERTED_CLASS)])
  );
  return graph.encodeModel();
}
