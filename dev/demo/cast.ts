import {
  type Account,
  createOperator,
  createPerson,
  linkContact,
  type NewPerson,
  registerPhone,
  signIn,
  sql,
  TEST_PASSWORD,
} from '../stack';

export type Cast = Record<'mariner' | 'family' | 'vessel' | 'sailor' | 'operator', Account>;

/** The account from an earlier run, as it was left, or else a new one. */
async function demoAccount(
  role: keyof Cast,
  create: (profile: NewPerson) => Promise<Account>,
): Promise<Account> {
  const email = `${role}@example.org`;
  const [kept] = await sql<{ id: string }>(
    `update auth.users set encrypted_password = extensions.crypt($2, extensions.gen_salt('bf'))
     where email = $1 returning id`,
    [email, TEST_PASSWORD],
  );
  if (kept) return signIn({ id: kept.id, email, password: TEST_PASSWORD });
  return create({ email, display_name: `Demo ${role}` });
}

/** A browser has no push token, so each of these gets one for the push fake to show. */
async function createWithPhone(profile: NewPerson): Promise<Account> {
  const person = await createPerson(profile);
  await registerPhone(person);
  return person;
}

export async function seedCast(): Promise<Cast> {
  const [mariner, family, vessel, sailor, operator] = await Promise.all([
    demoAccount('mariner', (profile) => createWithPhone({ ...profile, vessel_name: 'Demo boat' })),
    demoAccount('family', createWithPhone),
    demoAccount('vessel', (profile) => createWithPhone({ ...profile, vessel_name: 'Demo trawler' })),
    demoAccount('sailor', (profile) => createWithPhone({ ...profile, vessel_name: 'Demo sloop' })),
    demoAccount('operator', createOperator),
  ]);
  await linkContact(mariner, family);
  for (const contact of [mariner, family]) await linkContact(sailor, contact);
  return { mariner, family, vessel, sailor, operator };
}
