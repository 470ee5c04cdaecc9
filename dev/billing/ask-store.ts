export async function askStore<Reply>(url: string | undefined, ...path: string[]): Promise<Reply> {
  const reply = await fetch([url, ...path].join('/'), { method: 'POST' });
  if (!reply.ok) throw new Error(await reply.text());
  return (await reply.json()) as Reply;
}
