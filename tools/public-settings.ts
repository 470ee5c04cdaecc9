/** The two settings that are written into every bundle, where anyone can read them. */
export interface PublicSettings {
  EXPO_PUBLIC_SUPABASE_URL: string;
  EXPO_PUBLIC_SUPABASE_KEY: string;
}

type Environment = Record<string, string | undefined>;

/** Older projects' keys are JWTs, told apart by their role. */
function roleOf(key: string): string | undefined {
  const claims = Buffer.from(key.split('.')[1] ?? '', 'base64url').toString();
  return /"role"\s*:\s*"(\w+)"/.exec(claims)?.[1];
}

function isSecret(value: string): boolean {
  return value.includes('sb_secret_') || roleOf(value) === 'service_role';
}

export function readProjectUrl(environment: Environment): string {
  const url = environment.EXPO_PUBLIC_SUPABASE_URL?.trim() ?? '';
  if (!/^https?:\/\//i.test(url) || !URL.canParse(url)) {
    throw new Error("Set EXPO_PUBLIC_SUPABASE_URL in .env to your Supabase project's https:// address.");
  }
  return url;
}

export function readPublicSettings(environment: Environment): PublicSettings {
  const [exposed] =
    Object.entries(environment).find(
      ([name, value = '']) => name.startsWith('EXPO_PUBLIC_') && isSecret(value),
    ) ?? [];
  if (exposed) {
    throw new Error(
      `${exposed} holds a secret key, which anyone could read in the app: use the publishable key.`,
    );
  }

  const url = readProjectUrl(environment);
  const key = environment.EXPO_PUBLIC_SUPABASE_KEY?.trim() ?? '';
  if (!/^sb_publishable_\S+$/.test(key) && roleOf(key) !== 'anon') {
    throw new Error("Set EXPO_PUBLIC_SUPABASE_KEY in .env to your Supabase project's publishable key.");
  }
  return { EXPO_PUBLIC_SUPABASE_URL: url, EXPO_PUBLIC_SUPABASE_KEY: key };
}
