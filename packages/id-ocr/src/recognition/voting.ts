import { findMaxBy, sumBy } from '../arrays';

export interface Vote {
  text: string;
  confidence: number;
}

/**
 * Returns the text with the highest total confidence. Votes for other texts lower its confidence.
 */
export function selectWinningVote(votes: Vote[]): Vote | undefined {
  const getSupporters = (text: string) => votes.filter((vote) => vote.text === text);
  const getWeight = (subset: Vote[]) => sumBy(subset, ({ confidence }) => confidence);
  const winner = findMaxBy(votes, ({ text }) => getWeight(getSupporters(text)));
  if (!winner?.text) return undefined;
  // The mean confidence, weighted by itself, in which a vote for another text counts as 0.
  const support = sumBy(getSupporters(winner.text), ({ confidence }) => confidence ** 2);
  return { text: winner.text, confidence: support / getWeight(votes) };
}
