import assert from 'node:assert';

import { ALPHABETS, BLANK } from '../../src/inference/models';
import { DataType, GraphBuilder } from './graphBuilder';
import { addLineNormalization, addPhotoNormalization } from './imageGraphs';
import { PaddleNetwork } from './paddleNetwork';

const TEXT_PROBABILITY_THRESHOLD = 0.3;

function createGraph(network: PaddleNetwork, addNormalization: typeof addLineNormalization) {
  const graph = new GraphBuilder(network.opsetVersion);
  network.mergeInputChannels();
  const output = network.copyInto(graph, addNormalization(graph, graph.addImageInput('pixels')));
  return { graph, output };
}

/**
 * `pixels` to `runBounds` [2, 2 × run count], the run-length encoding of the text mask: first the y
 * coordinates, then the x coordinates, of each run's start and exclusive end.
 */
export function buildDetectorModel(modelBytes: Uint8Array): Uint8Array {
  const { graph, output } = createGraph(new PaddleNetwork(modelBytes), addPhotoNormalization);
  const isText = graph.addNode('Greater', [
    graph.addNode('Squeeze', [output], { axes: [0, 1] }),
    graph.addFloats([TEXT_PROBABILITY_THRESHOLD]),
  ]);
  const mask = graph.addNode('Cast', [isText], { to: DataType.FLOAT });
  const transitions = graph.addNode('Sub', [
    graph.addNode('Pad', [mask, graph.addIntegers([0, 0, 0, 1])]),
    graph.addNode('Pad', [mask, graph.addIntegers([0, 1, 0, 0])]),
  ]);
  const runBounds = graph.addNode('Cast', [graph.addNode('NonZero', [transitions])], {
    to: DataType.FLOAT,
  });
  graph.addOutput('runBounds', runBounds);
  return graph.encodeModel();
}

/** `pixels` of one line to `probabilities` [1, width / 8, alphabet length]. */
export function buildLatinRecognizerModel(modelBytes: Uint8Array, dictionary: string): Uint8Array {
  const classes = [BLANK, ...dictionary.replace(/\n$/, '').split('\n'), ' '];
  const classIndexes = Array.from(ALPHABETS.latinRecognizer, (character) => {
    assert(classes.includes(character), `the dictionary lacks the character "${character}"`);
    return classes.indexOf(character);
  });
  const network = new PaddleNetwork(modelBytes);
  network.selectClasses(classIndexes);
  const { graph, output } = createGraph(network, addLineNormalization);
  graph.addOutput('probabilities', output);
  return graph.encodeModel();
}
