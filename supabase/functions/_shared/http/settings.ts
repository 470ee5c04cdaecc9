/** A setting from the function's environment. An empty one is unset. */
export function setting(name: string): string | undefined {
  return Deno.env.get(name)?.trim() || undefined;
}

export function requiredSetting(name: string): string {
  const value = setting(name);
  if (!value) throw new Error(`Set ${name} among the functions' secrets.`);
  return value;
}

/** The address of a page of the web app, or null if APP_URL is unset. */
export function appLink(path: string): string | null {
  const base = setting('APP_URL');
  return base ? base.replace(/\/+$/, '') + path : null;
}
