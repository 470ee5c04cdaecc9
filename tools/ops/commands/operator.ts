import type { Command } from 'commander';

import { emailSchema } from '@domain/contacts';

import { connect, dataOf } from '../server';

async function setRole(typed: string, role: 'operator' | 'mariner'): Promise<string> {
  const { data: email } = emailSchema.safeParse(typed);
  if (!email) throw new Error(`"${typed}" is not an email address.`);

  const profiles = (await connect()).from('profiles');
  // Anyone can sign up with an address that is not theirs, so only one that was confirmed gets the role.
  const changed = dataOf(
    await profiles.update({ role }).eq('email', email).not('confirmed_at', 'is', null).select('id'),
    'change the role',
  );
  if (changed.length === 0) {
    throw new Error(
      `${email} has no confirmed account: have them sign up in the app and enter their code first.`,
    );
  }
  return email;
}

export function register(program: Command): void {
  const operator = program.command('operator').description('say who may use the rescue console');

  operator
    .command('add <email>')
    .description('make an account an operator')
    .action(async (email: string) => console.log(`${await setRole(email, 'operator')} is an operator.`));

  operator
    .command('remove <email>')
    .description('make an operator an ordinary account again')
    .action(async (email: string) => console.log(`${await setRole(email, 'mariner')} is not an operator.`));

  operator
    .command('list')
    .description('list the operators')
    .action(async () => {
      const reply = await (
        await connect()
      )
        .from('profiles')
        .select('email', { count: 'exact' })
        .eq('role', 'operator')
        .order('email');
      const operators = dataOf(reply, 'list the operators');
      for (const { email } of operators) console.log(email);
      if (!reply.count) console.log('There are no operators yet: add one with "operator add EMAIL".');
      else if (reply.count > operators.length) console.log(`… and ${reply.count - operators.length} more.`);
    });
}
