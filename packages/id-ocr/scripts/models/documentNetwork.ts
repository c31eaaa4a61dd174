/**
 * The document recognizer: a small convolutional network that classifies each frame of a text line.
 * Every layer is a matrix product, so that `training/` can differentiate it with ONNX operators.
 */
import { getItem } from '../../src/arrays';
import { ALPHABETS, DOCUMENT_FRAME_WIDTH, DOCUMENT_LINE_HEIGHT } from '../../src/inference/models';
import type { GraphBuilder } from './graphBuilder';

/** Follows the alphabet's classes and stands for any character that is upside down. */
export const INVERTED_CLASS = ALPHABETS.documentRecognizer.length;
export const CLASS_COUNT = INVERTED_CLASS + 1;

/** A frame is a column of square cells. */
const CELL_COUNT = DOCUMENT_LINE_HEIGHT / DOCUMENT_FRAME_WIDTH;
const CELL_CHANNEL_COUNT = 32;
const CHANNEL_COUNT = 128;
const FRAME_AXIS = 1;
const CELL_AXIS = 2;

/** The first convolution changes the channel count; the others add to their input. */
export const CONVOLUTIONS = [1, 1, 1, 2, 2].map((dilation, index) => ({
  dilation,
  isResidual: index > 0,
}));

/** [inputs + bias, outputs] of the cell layer, each convolution and the classifier. */
export const WEIGHT_SHAPES: [number, number][] = [
  [9 * DOCUMENT_FRAME_WIDTH ** 2 + 1, CELL_CHANNEL_COUNT],
  ...CONVOLUTIONS.map(({ isResidual }): [number, number] => [
    3 * (isResidual ? CHANNEL_COUNT : CELL_COUNT * CELL_CHANNEL_COUNT) + 1,
    CHANNEL_COUNT,
  ]),
  [CHANNEL_COUNT + 1, CLASS_COUNT],
];

/** The graph values of one matrix product. */
export interface Layer {
  inputs: string;
  weights: string;
  product: string;
}

/** Moves `tensor` by `offset` along `axis` and fills the gap with zeros. */
export function addShift(graph: GraphBuilder, tensor: string, offset: number, axis = FRAME_AXIS) {
  return graph.addNode('Pad', [
    tensor,
    graph.addIntegers([offset, -offset]),
    '',
    graph.addIntegers([axis]),
  ]);
}

/** Returns the previous neighbours of `tensor` along `axis`, `tensor`, and the next neighbours. */
function addNeighbours(graph: GraphBuilder, tensor: string, distance: number, axis = FRAME_AXIS) {
  return [
    addShift(graph, tensor, distance, axis),
    tensor,
    addShift(graph, tensor, -distance, axis),
  ];
}

/** Multiplies the concatenated `parts`, and a constant 1 for the bias, by `weights`. */
function addLayer(graph: GraphBuilder, parts: string[], weights: string): Layer {
  const leadingShape = graph.addNode('Shape', [getItem(parts, 0)], { end: -1 });
  const ones = graph.addNode('Expand', [
    graph.addScalar(1),
    graph.addNode('Concat', [leadingShape, graph.addIntegers([1])], { axis: 0 }),
  ]);
  const inputs = graph.addNode('Concat', [...parts, ones], { axis: -1 });
  return { inputs, weights, product: graph.addNode('MatMul', [inputs, weights]) };
}

/**
 * Removes the local brightness and its vertical slope, and scales the rest to unit variance, so
 * that characters in a shadow or a reflection look like the others.
 */
function addLocalNormalization(graph: GraphBuilder, pixels: string): string {
  const addRunningMean = (rows: string) =>
    graph.addNode('AveragePool', [rows], { kernel_shape: [1, 33], pads: [0, 16, 0, 16] });
  const heights = Array.from(
    { length: DOCUMENT_LINE_HEIGHT },
    (_, index) => index - (DOCUMENT_LINE_HEIGHT - 1) / 2
  );
  const basis = graph.addFloats(
    [heights.map(() => 1), heights].flatMap((row) =>
      row.map((value) => value / Math.hypot(...row))
    ),
    [2, DOCUMENT_LINE_HEIGHT]
  );
  const background = graph.addNode('MatMul', [
    graph.addNode('Transpose', [basis]),
    addRunningMean(graph.addNode('MatMul', [basis, pixels])),
  ]);
  const detail = graph.addNode('Sub', [pixels, background]);
  const variance = graph.addNode('ReduceMean', [
    graph.addNode('Mul', [detail, detail]),
    graph.addIntegers([2]),
  ]);
  // The floor keeps the noise of an empty stretch from being amplified into characters.
  const floor = graph.addNode('Mul', [
    graph.addNode('ReduceMean', [variance, graph.addIntegers([3])]),
    graph.addScalar(0.05),
  ]);
  const deviation = graph.addNode('Sqrt', [
    graph.addNode('Sum', [addRunningMean(variance), floor, graph.addScalar(1e-6)]),
  ]);
  return graph.addNode('Div', [detail, deviation]);
}

/**
 * Applies `weights`, of `WEIGHT_SHAPES`, to `pixels` [lines, 1, height, width]. The classifier's
 * product holds the logits [lines, frames, classes].
 */
export function addDocumentNetwork(graph: GraphBuilder, pixels: string, weights: string[]) {
  const blocks = graph.addNode('SpaceToDepth', [addLocalNormalization(graph, pixels)], {
    blocksize: DOCUMENT_FRAME_WIDTH,
  });
  const cells = graph.addNode('Transpose', [blocks], { perm: [0, 3, 2, 1] });
  const cellColumns = graph.addNode('Concat', addNeighbours(graph, cells, 1, CELL_AXIS), {
    axis: -1,
  });
  const cellLayer = addLayer(graph, addNeighbours(graph, cellColumns, 1), getItem(weights, 0));

  let features = graph.addNode('Reshape', [
    graph.addNode('Relu', [cellLayer.product]),
    graph.addIntegers([0, 0, -1]),
  ]);
  const convolutions: Layer[] = [];
  for (const [index, { dilation, isResidual }] of CONVOLUTIONS.entries()) {
    const parts = addNeighbours(graph, features, dilation);
    const layer = addLayer(graph, parts, getItem(weights, index + 1));
    const activation = graph.addNode('Relu', [layer.product]);
    features = isResidual ? graph.addNode('Add', [features, activation]) : activation;
    convolutions.push(layer);
  }
  const classifier = addLayer(graph, [features], getItem(weights, weights.length - 1));
  return { cellLayer, convolutions, classifier };
}
