/** Calls `operation` `count` times without waiting, and returns the promises. */
export const callConcurrently = <Result>(
  count: number,
  operation: (index: number) => Promise<Result>,
) => Array.from({length: count}, (_, index) => operation(index));

export const expectRefusal = (
  call: Promise<unknown>,
  code: string,
  reason: string,
) =>
  expect(call).rejects.toMatchObject({
    code,
    message: reason,
    details: {reason},
  });

/** Counts the outcomes of `calls`: each denial or refusal reason, and `success`. */
export const countOutcomes = async (calls: Promise<object>[]) => {
  const outcomes = await Promise.all(
    calls.map(call =>
      call.then(
        reply => ('reason' in reply ? reply.reason : 'success'),
        error => error.message,
      ),
    ),
  );
  const counts: Record<string, number> = {};
  for (const outcome of outcomes) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
};
