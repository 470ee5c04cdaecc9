/** Does `count` pieces of work, at most `width` at a time, and gives their results in order. */
export async function concurrently<Result>(
  count: number,
  width: number,
  work: (index: number) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const indexes = new Array(count).keys();
  const worker = async (): Promise<void> => {
    for (const index of indexes) results[index] = await work(index);
  };
  await Promise.all(Array.from({ length: width }, worker));
  return results;
}
