const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const noDevTooling = { regex: '(^|/)(dev|test|tools)/', message: 'Release code imports no tooling.' };
const noIconBarrel = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/NAME: the barrel adds 2.5 MB.',
};
const noClimbing = { regex: '^\\.\\./\\.\\./', message: 'Use the @/ alias outside your own folder.' };
const featureIndexOnly = { regex: '^@/features/[^/]+/', message: "Use the feature's index.ts." };
const servicesOnly = {
  regex: '^(@supabase/|@/shared/supabase/client$)',
  allowTypeImports: true,
  message: 'Only services and the outbox talk to Supabase.',
};

/** Imports run one way: app → features → store → shared → domain. */
function layer(files, above, ...more) {
  const upward = {
    regex: `^@/(${above.join('|')})(/|$)`,
    message: 'Imports run app → features → store → shared.',
  };
  const patterns = [noDevTooling, noIconBarrel, noClimbing, featureIndexOnly, upward, ...more];
  return { files, ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['dist/', '.cache/', '.expo/', 'screens/'] },
  expo,
  {
    rules: {
      // The type checkers resolve imports, for Deno's import map too.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
    },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  layer(['src/app/**'], []),
  layer(['src/features/**'], ['app']),
  layer(['src/features/*/{screens,components,hooks}/**'], ['app'], servicesOnly),
  layer(['src/store/**'], ['app', 'features']),
  layer(['src/shared/**'], ['app', 'features', 'store']),
  {
    files: ['supabase/functions/_shared/domain/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(@/|\\.\\./|node:|react|expo|@supabase/)', message: 'Domain rules are pure.' },
          ],
        },
      ],
    },
  },
]);
