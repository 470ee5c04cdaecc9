import { RELEASE } from '../../dev/checks/test-build';
import { serveWithStack } from '../../e2e/support/serve-app';

export default () => serveWithStack(async () => RELEASE);
