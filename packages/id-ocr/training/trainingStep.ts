/** One step of gradient descent on the document recognizer, as an ONNX graph. */
import {
  addDocumentNetwork,
  addShift,
  CONVOLUTIONS,
  type Layer,
  WEIGHT_SHAPES,
} from '../scripts/models/documentNetwork';
import { DataType, GraphBuilder } from '../scripts/models/graphBuilder';
import { getItem } from '../src/arrays';

const MOMENTUM = 0.95;
const WEIGHT_DECAY = 0.05;
/** The published constants of the Muon optimizer's Newton-Schulz iteration. */
const NEWTON_SCHULZ = { iterationCount: 5, linear: 3.4445, cubic: -4.775, quintic: 2.0315 };

function addScaled(graph: GraphBuilder, tensor: string, factor: number): string {
  return graph.addNode('Mul', [tensor, graph.addScalar(factor)]);
}

/** The loss of a frame is the negative logarithm of the total probability of its allowed classes. */
function addLoss(graph: GraphBuilder, logits: string, allowedClasses: string) {
  // The constant keeps the quotient finite and the gradients from becoming slow denormal numbers.
  const probabilities = graph.addNode('Add', [
    graph.addNode('Softmax', [logits]),
    graph.addScalar(1e-12),
  ]);
  const allowed = graph.addNode('Mul', [probabilities, allowedClasses]);
  const likelihood = graph.addNode('ReduceSum', [allowed, graph.addIntegers([-1])]);
  return {
    loss: graph.addNode('Neg', [graph.addNode('ReduceMean', [graph.addNode('Log', [likelihood])])]),
    logitGradient: graph.addNode('Sub', [
      probabilities,
      graph.addNode('Div', [allowed, likelihood]),
    ]),
  };
}

function addWeightGradient(graph: GraphBuilder, layer: Layer, productGradient: string): string {
  const matrices = [layer.inputs, productGradient].map((tensor) =>
    graph.addNode('Flatten', [tensor], { axis: -1 })
  );
  return graph.addNode('Gemm', matrices, { transA: 1 });
}

function addInputGradient(graph: GraphBuilder, layer: Layer, productGradient: string): string {
  const withoutBias = graph.addNode('Slice', [
    layer.weights,
    graph.addIntegers([0]),
    graph.addIntegers([-1]),
  ]);
  return graph.addNode('MatMul', [productGradient, graph.addNode('Transpose', [withoutBias])]);
}

function addReluGradient(graph: GraphBuilder, layer: Layer, activationGradient: string): string {
  const isActive = graph.addNode('Greater', [layer.product, graph.addScalar(0)]);
  return graph.addNode('Mul', [
    graph.addNode('Reshape', [activationGradient, graph.addNode('Shape', [layer.product])]),
    graph.addNode('Cast', [isActive], { to: DataType.FLOAT }),
  ]);
}

/** Returns the gradient of each weight matrix, in the order of `WEIGHT_SHAPES`. */
function addBackpropagation(
  graph: GraphBuilder,
  { cellLayer, convolutions, classifier }: ReturnType<typeof addDocumentNetwork>,
  logitGradient: string
): string[] {
  const gradients = [addWeightGradient(graph, classifier, logitGradient)];
  let featureGradient = addInputGradient(graph, classifier, logitGradient);
  for (let index = convolutions.length - 1; index >= 0; index--) {
    const layer = getItem(convolutions, index);
    const { dilation, isResidual } = getItem(CONVOLUTIONS, index);
    const productGradient = addReluGradient(graph, layer, featureGradient);
    gradients.unshift(addWeightGradient(graph, layer, productGradient));

    const neighbourGradients = graph.addNode('Reshape', [
      addInputGradient(graph, layer, productGradient),
      graph.addIntegers([0, 0, 3, -1]),
    ]);
    const terms = [-dilation, 0, dilation].map((offset, neighbourIndex) => {
      const inputs = [neighbourGradients, graph.addScalarIndex(neighbourIndex)];
      return addShift(graph, graph.addNode('Gather', inputs, { axis: 2 }), offset);
    });
    featureGradient = graph.addNode('Sum', isResidual ? [featureGradient, ...terms] : terms);
  }
  const cellGradient = addReluGradient(graph, cellLayer, featureGradient);
  return [addWeightGradient(graph, cellLayer, cellGradient), ...gradients];
}

/** Brings every singular value of `matrix`, which has more rows than columns, close to 1. */
function addOrthogonalization(graph: GraphBuilder, matrix: string): string {
  const { iterationCount, linear, cubic, quintic } = NEWTON_SCHULZ;
  let result = graph.addNode('Div', [matrix, graph.addNode('ReduceL2', [matrix])]);
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    const gram = graph.addNode('Gemm', [result, result], { transA: 1 });
    const polynomial = graph.addNode('Gemm', [gram, gram, gram], { alpha: quintic, beta: cubic });
    result = graph.addNode('Gemm', [result, polynomial, result], { beta: linear });
  }
  return result;
}

/**
 * Takes `pixels`, `allowedClasses` [lines, frames, classes], `learningRate`, and `weightsN` and
 * `momentumN` for each layer N. Gives `loss`, `nextWeightsN` and `nextMomentumN`.
 */
export function buildTrainingStep(): Uint8Array {
  const graph = new GraphBuilder(20);
  const weights = WEIGHT_SHAPES.map((_, index) => graph.addInput(`weights${index}`));
  const learningRate = graph.addScalarInput('learningRate');
  const network = addDocumentNetwork(graph, graph.addInput('pixels'), weights);
  const allowedClasses = graph.addInput('allowedClasses');
  const { loss, logitGradient } = addLoss(graph, network.classifier.product, allowedClasses);
  graph.addOutput('loss', loss);

  addBackpropagation(graph, network, logitGradient).forEach((gradient, index) => {
    const addMomentum = (previous: string) =>
      graph.addNode('Add', [addScaled(graph, previous, MOMENTUM), gradient]);
    const momentum = addMomentum(graph.addInput(`momentum${index}`));
    const [rowCount] = getItem(WEIGHT_SHAPES, index);
    // Applying the momentum twice is Nesterov's look-ahead. The scale gives elements of about 0.2.
    const direction = graph.addNode('Add', [
      addScaled(graph, addOrthogonalization(graph, addMomentum(momentum)), 0.2 * rowCount ** 0.5),
      addScaled(graph, getItem(weights, index), WEIGHT_DECAY),
    ]);
    const step = graph.addNode('Mul', [direction, learningRate]);
    graph.addOutput(`nextWeights${index}`, graph.addNode('Sub', [getItem(weights, index), step]));
    graph.addOutput(`nextMomentum${index}`, momentum);
  });
  return graph.encodeModel();
}
