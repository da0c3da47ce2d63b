/** Runs `task` for each index below `taskCount`, `concurrency` at a time. */
export async function runConcurrently<Result>(
  taskCount: number,
  concurrency: number,
  task: (index: number) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  let nextIndex = 0;
  async function runWorker(): Promise<void> {
    while (nextIndex < taskCount) {
      const index = nextIndex++;
      results[index] = await task(index);
    }
  }
  await Promise.all(Array.from({length: concurrency}, runWorker));
  return results;
}
