import { startStack } from '../../dev/stack/lifecycle';

export default async function setup() {
  const stack = await startStack({ wipe: 'if-stopped' });
  return () => stack.stop();
}
