import { range } from 'es-toolkit';
import { availableParallelism } from 'node:os';

const WORKER_COUNT = Math.ceil(availableParallelism() / 2);

/** Maps `items` on half of the cores and logs each finished one. A rejection stops new tasks. */
export async function mapWithProgress<Item extends { name: string }, Result>(
  items: Item[],
  task: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const queue = [...items.entries()];
  const results: Result[] = [];
  let finishedCount = 0;

  async function runWorker(): Promise<void> {
    for (let entry = queue.shift(); entry; entry = queue.shift()) {
      const [index, item] = entry;
      results[index] = await task(item);
      finishedCount += 1;
      console.log(`[${finishedCount}/${items.length}] ${item.name}`);
    }
  }

  try {
    await Promise.all(range(WORKER_COUNT).map(runWorker));
    return results;
  } finally {
    queue.length = 0;
  }
}
