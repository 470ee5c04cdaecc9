import { i18n } from '@/shared/i18n';

test.each([
  ['es', 'teléfono', /\b(móvil|celular)\b/gi],
  ['es', 'recorrido', /\bderrota\b/gi],
  ['es', 'terminar', /\bfinaliz\w+/gi],
  ['es', 'Gratis', /\bplan gratuito/gi],
  ['pt', 'telemóvel', /\b(n?este|[dn]o) telefone/gi],
  ['pt', 'app', /\baplicação/gi],
  ['pt', 'ocorrência', /\bincidentes?\b/gi],
  ['pt', 'a Vigiamar', /\bo Vigiamar/gi],
  ['pt', 'TEST', /\bTESTE\b/g],
])('the %s text has no synonym of "%s"', (language, _term, synonymPattern) => {
  const text = JSON.stringify(i18n.getResourceBundle(language, 'translation'));

  expect(text.match(synonymPattern)).toBeNull();
});
