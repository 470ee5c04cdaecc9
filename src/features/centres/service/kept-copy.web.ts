const KEY = 'vigiamar.rescue-centres';

export function readKeptCopy(): string | null {
  return localStorage.getItem(KEY);
}

export function keepCopy(json: string): void {
  localStorage.setItem(KEY, json);
}
