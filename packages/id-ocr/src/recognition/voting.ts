import { findMaxBy, sumBy } from '../arrays';

export interface Vote {
  text: string;
  confidence: number;
}

/**
 * Returns the text with the highest total confidence. Votes for other texts lower its confidence.
 */
export function countVotes(votes: Vote[]): Vote | undefined {
  const getSupporters = (text: string) => votes.filter((vote) => vote.text === text);
  const getWeight = (subset: Vote[]) => sumBy(subset, ({ confidence }) => confidence);
  const winner = findMaxBy(votes, ({ text }) => getWeight(getSupporters(text)));
  if (!winner?.text) return undefined;
  const supporters = getSupporters(winner.text);
  const highestConfidence = Math.max(...supporters.map(({ confidence }) => confidence));
  return {
    text: winner.text,
    confidence: (highestConfidence * getWeight(supporters)) / getWeight(votes),
  };
}
