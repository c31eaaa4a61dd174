/** Graphs without trained weights. They run the per-pixel work that is too slow in Hermes. */
import { DataType, GraphBuilder } from './graphBuilder';

/** `rgba` [1, H, W, 4] to `full` [1, 1, H, W] and `half` [1, 1, H/2, W/2], both from 0 to 1. */
export function buildGrayscaleModel(): Uint8Array {
  const graph = new GraphBuilder(20);
  const rgba = graph.addInput('rgba', DataType.UINT8);
  const planes = graph.addNode('Transpose', [rgba], { perm: [0, 3, 1, 2] });
  // Red and blue weigh the same, since phones differ in the order of these two channels.
  const weightedPlanes = [0.25, 0.5, 0.25].map((weight, channel) => {
    const plane = graph.addNode('Gather', [planes, graph.addIntegers([channel])], { axis: 1 });
    const values = graph.addNode('Cast', [plane], { to: DataType.FLOAT });
    return graph.addNode('Mul', [values, graph.addFloats([weight / 255])]);
  });
  const full = graph.addNode('Sum', weightedPlanes);
  graph.addOutput('full', full);
  graph.addOutput(
    'half',
    graph.addNode('AveragePool', [full], { kernel_shape: [2, 2], strides: [2, 2] })
  );
  return graph.encodeModel();
}

function addShiftedDifference(graph: GraphBuilder, pixels: string, axis: number, shift: number) {
  const addSlice = (start: number, end: number) =>
    graph.addNode('Slice', [
      pixels,
      ...[start, end, axis].map((value) => graph.addIntegers([value])),
    ]);
  const difference = graph.addNode('Sub', [
    addSlice(shift, Number.MAX_SAFE_INTEGER),
    addSlice(0, -shift),
  ]);
  return graph.addNode('Abs', [difference]);
}

/**
 * Samples `image` through the affine `transform` into `pixels` of shape `size`.
 * `rowEdges` is the mean horizontal gradient of each row, which is high where a row crosses text.
 */
export function buildSamplerModel(): Uint8Array {
  const graph = new GraphBuilder(20);
  const image = graph.addImageInput('image');
  const size = graph.addNode('Cast', [graph.addInput('size')], { to: DataType.INT64 });
  const grid = graph.addNode('AffineGrid', [graph.addInput('transform'), size]);
  const pixels = graph.addNode('GridSample', [image, grid], { padding_mode: 'border' });
  const edges = addShiftedDifference(graph, pixels, 3, 2);
  graph.addOutput('pixels', pixels);
  graph.addOutput('rowEdges', graph.addNode('ReduceMean', [edges, graph.addIntegers([3])]));
  return graph.encodeModel();
}

/** `contrasts` is the largest difference between `pixels` 1 and 8 apart, along x and then along y. */
export function buildSharpnessModel(): Uint8Array {
  const graph = new GraphBuilder(20);
  const pixels = graph.addImageInput('pixels');
  const contrasts = [3, 2].flatMap((axis) =>
    [1, 8].map((shift) =>
      graph.addNode('ReduceMax', [addShiftedDifference(graph, pixels, axis, shift)])
    )
  );
  graph.addOutput('contrasts', graph.addNode('Concat', contrasts, { axis: 0 }));
  return graph.encodeModel();
}

/** Maps `paper` to `limit`, and `paper - contrast` to `-limit`. */
function addContrastStretch(
  graph: GraphBuilder,
  pixels: string,
  paper: string,
  contrast: string,
  limit: number
) {
  const minimumContrast = graph.addFloats([0.02]);
  const gain = graph.addNode('Div', [
    graph.addFloats([2 * limit]),
    graph.addNode('Max', [contrast, minimumContrast]),
  ]);
  const scaled = graph.addNode('Mul', [graph.addNode('Sub', [pixels, paper]), gain]);
  return graph.addNode('Add', [scaled, graph.addFloats([limit])]);
}

/** Stretches a whole photo to the range -1 to 1, so that a dim one is detected like a bright one. */
export function addPhotoNormalization(graph: GraphBuilder, pixels: string): string {
  const maximum = graph.addNode('ReduceMax', [pixels]);
  const contrast = graph.addNode('Sub', [maximum, graph.addNode('ReduceMin', [pixels])]);
  return addContrastStretch(graph, pixels, maximum, contrast, 1);
}

/**
 * Maps a text line's ink to -1 and its paper to 1. Both levels are estimated per column, so that
 * characters under a shadow or at the edge of a reflection get the same contrast as the rest.
 */
export function addLineNormalization(graph: GraphBuilder, pixels: string): string {
  const addPool = (opType: string, input: string, radius: number) =>
    graph.addNode(opType, [input], {
      kernel_shape: [1, 2 * radius + 1],
      pads: [0, radius, 0, radius],
    });

  const paper = addPool('AveragePool', graph.addNode('ReduceMax', [pixels], { axes: [2] }), 8);
  const columnContrast = graph.addNode('Sub', [
    paper,
    graph.addNode('ReduceMin', [pixels], { axes: [2] }),
  ]);
  const localContrast = addPool('AveragePool', addPool('MaxPool', columnContrast, 20), 12);
  // The floor keeps the noise of an empty stretch from being amplified into characters.
  const floor = graph.addNode('Mul', [
    graph.addNode('ReduceMax', [columnContrast]),
    graph.addFloats([0.45]),
  ]);
  const contrast = graph.addNode('Max', [localContrast, floor]);
  const stretched = addContrastStretch(graph, pixels, paper, contrast, 1.2);
  const clipped = graph.addNode('Min', [stretched, graph.addFloats([1])]);
  return graph.addNode('Max', [clipped, graph.addFloats([-1])]);
}
