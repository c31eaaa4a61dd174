/**
 * Bilinear sampling through an affine transform. It equals the operators AffineGrid and GridSample,
 * which ONNX Runtime does not vectorize, and takes about half their time.
 */
import { DataType, GraphBuilder } from './graphBuilder';
import { addShiftedDifference } from './imageGraphs';

/** Where each output pixel lies along one axis of the image. */
interface Coordinates {
  /** The nearest image pixel before it, which is never the last one. */
  lower: string;
  /** The distance from `lower`, from 0 to 1. */
  fraction: string;
}

function addElement(graph: GraphBuilder, tensor: string, index: number): string {
  return graph.addNode('Gather', [tensor, graph.addScalarIndex(index)]);
}

function addFlattened(graph: GraphBuilder, tensor: string): string {
  return graph.addNode('Reshape', [tensor, graph.addIntegers([-1])]);
}

/** Returns the centers of `count` pixels in coordinates from -1 to 1, reshaped to `shape`. */
function addPixelCenters(graph: GraphBuilder, count: string, shape: number[]): string {
  const start = graph.addNode('Sub', [graph.addScalar(1), count]);
  const offsets = graph.addNode('Range', [start, count, graph.addScalar(2)]);
  const centers = graph.addNode('Div', [offsets, count]);
  return graph.addNode('Reshape', [centers, graph.addIntegers(shape)]);
}

/** Applies one row of the transform and clamps the result to an axis of `length` pixels. */
function addCoordinates(
  graph: GraphBuilder,
  centers: { x: string; y: string },
  transformRow: string,
  length: string
): Coordinates {
  const columnTerms = graph.addNode('Add', [
    graph.addNode('Mul', [centers.x, addElement(graph, transformRow, 0)]),
    addElement(graph, transformRow, 2),
  ]);
  const rowTerms = graph.addNode('Mul', [centers.y, addElement(graph, transformRow, 1)]);
  const limit = graph.addNode('Sub', [length, graph.addScalar(1.001)]);
  const positions = graph.addNode('Clip', [
    addFlattened(graph, graph.addNode('Add', [rowTerms, columnTerms])),
    graph.addScalar(0),
    limit,
  ]);
  const lower = graph.addNode('Floor', [positions]);
  return { lower, fraction: graph.addNode('Sub', [positions, lower]) };
}

function addInterpolation(graph: GraphBuilder, start: string, end: string, fraction: string) {
  const step = graph.addNode('Mul', [graph.addNode('Sub', [end, start]), fraction]);
  return graph.addNode('Add', [start, step]);
}

/**
 * Samples `image` into `pixels` of `size` (height, width). `transform` [2, 3] maps output
 * coordinates from -1 to 1 to the pixel indexes of `image`. `rowEdges` is the mean horizontal
 * gradient of each row, which is high where a row crosses text.
 */
export function buildSamplerModel(): Uint8Array {
  const graph = new GraphBuilder(20);
  const image = graph.addImageInput('image');
  const transform = graph.addInput('transform');
  const size = graph.addInput('size');

  const shape = graph.addNode('Cast', [graph.addNode('Shape', [image])], { to: DataType.FLOAT });
  const imageHeight = addElement(graph, shape, 2);
  const imageWidth = addElement(graph, shape, 3);
  const centers = {
    y: addPixelCenters(graph, addElement(graph, size, 0), [-1, 1]),
    x: addPixelCenters(graph, addElement(graph, size, 1), [-1]),
  };
  const x = addCoordinates(graph, centers, addElement(graph, transform, 0), imageWidth);
  const y = addCoordinates(graph, centers, addElement(graph, transform, 1), imageHeight);

  const values = addFlattened(graph, image);
  const topLeft = graph.addNode('Add', [graph.addNode('Mul', [y.lower, imageWidth]), x.lower]);
  const addLookup = (indexes: string) =>
    graph.addNode('GatherElements', [
      values,
      graph.addNode('Cast', [indexes], { to: DataType.INT32 }),
    ]);
  const addRowSamples = (left: string) => {
    const right = graph.addNode('Add', [left, graph.addScalar(1)]);
    return addInterpolation(graph, addLookup(left), addLookup(right), x.fraction);
  };
  const top = addRowSamples(topLeft);
  const bottom = addRowSamples(graph.addNode('Add', [topLeft, imageWidth]));
  const outputShape = graph.addNode(
    'Concat',
    [graph.addIntegers([1, 1]), graph.addNode('Cast', [size], { to: DataType.INT64 })],
    { axis: 0 }
  );
  const pixels = graph.addNode('Reshape', [
    addInterpolation(graph, top, bottom, y.fraction),
    outputShape,
  ]);

  const edges = addShiftedDifference(graph, pixels, 3, 2);
  graph.addOutput('pixels', pixels);
  graph.addOutput('rowEdges', graph.addNode('ReduceMean', [edges, graph.addIntegers([3])]));
  return graph.encodeModel();
}
