export interface ServerSettings {
  url: string;
  key: string;
}

export function readServerSettings(): ServerSettings {
  const url = process.env.EXPO_PUBLIC_SUPABASE_URL;
  const key = process.env.EXPO_PUBLIC_SUPABASE_KEY;
  if (!url || !key) {
    throw new Error('Set EXPO_PUBLIC_SUPABASE_URL and EXPO_PUBLIC_SUPABASE_KEY in .env, then build again.');
  }
  return { url, key };
}
