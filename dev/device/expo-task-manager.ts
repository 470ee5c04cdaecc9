type Executor = (body: { data: unknown; error: { message: string } | null }) => Promise<unknown>;

const tasks = new Map<string, Executor>();

export function defineTask(name: string, executor: Executor): void {
  tasks.set(name, executor);
}

/** What the system does on waking the app. False if the bundle has not defined the task by now. */
export async function runTask(name: string, body: Parameters<Executor>[0]): Promise<boolean> {
  await tasks.get(name)?.(body);
  return tasks.has(name);
}
