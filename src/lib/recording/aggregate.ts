/** Running statistics of one field. */
export interface Aggregate {
  count: number;
  sum: number;
  max: number | null;
}

export const EMPTY_AGGREGATE: Aggregate = { count: 0, sum: 0, max: null };

export function addToAggregate(aggregate: Aggregate, value: number | null): Aggregate {
  if (value === null) return aggregate;
  return {
    count: aggregate.count + 1,
    sum: aggregate.sum + value,
    max: Math.max(aggregate.max ?? value, value),
  };
}

export function calculateAverage({ count, sum }: Aggregate): number | null {
  return count === 0 ? null : Math.round(sum / count);
}
