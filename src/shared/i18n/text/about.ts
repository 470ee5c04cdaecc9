import { defineText } from '../define-text';

export const about = defineText({
  en: {
    title: 'About',
    summary: 'Disclaimer, data credits and version',
    version: 'Version {{version}}',
    credits: 'Other data',
    sea: {
      title: 'Sea data',
      imported: 'Imported on {{date}}',
      demo: 'DEMO',
      none: 'None has been imported yet',
    },
    chart: {
      title: 'Chart',
      detail:
        'Coastlines © OpenStreetMap contributors, under the Open Database License (openstreetmap.org/copyright), and from Natural Earth. Not for navigation.',
    },
    leeway: {
      title: 'Drift',
      detail: 'The leeway figures draw on Allen and Plourde’s table, as OpenDrift carries it.',
    },
    directory: {
      title: 'Rescue centres',
      detail: 'Numbers can change: check those for your waters before you sail.',
      sources: 'Sources of the rescue numbers',
    },
  },
  es: {
    title: 'Acerca de',
    summary: 'Advertencia, fuentes de datos y versión',
    version: 'Versión {{version}}',
    credits: 'Otros datos',
    sea: {
      title: 'Datos del mar',
      imported: 'Importados el {{date}}',
      demo: 'DEMO',
      none: 'Aún no se ha importado ninguno',
    },
    chart: {
      title: 'Carta',
      detail:
        'Costas © colaboradores de OpenStreetMap, con la Open Database License (openstreetmap.org/copyright), y de Natural Earth. No válida para la navegación.',
    },
    leeway: {
      title: 'Deriva',
      detail:
        'Los valores de abatimiento se basan en la tabla de Allen y Plourde, tal como la recoge OpenDrift.',
    },
    directory: {
      title: 'Centros de salvamento',
      detail: 'Los números pueden cambiar: comprueba los de tus aguas antes de zarpar.',
      sources: 'Fuentes de los números de salvamento',
    },
  },
  pt: {
    title: 'Sobre a app',
    summary: 'Advertência, fontes de dados e versão',
    version: 'Versão {{version}}',
    credits: 'Outros dados',
    sea: {
      title: 'Dados do mar',
      imported: 'Importados a {{date}}',
      demo: 'DEMO',
      none: 'Ainda não foram importados',
    },
    chart: {
      title: 'Carta',
      detail:
        'Linhas de costa © contribuidores do OpenStreetMap, sob a Open Database License (openstreetmap.org/copyright), e do Natural Earth. Não serve para navegação.',
    },
    leeway: {
      title: 'Deriva',
      detail:
        'Os valores de abatimento baseiam-se na tabela de Allen e Plourde, tal como consta do OpenDrift.',
    },
    directory: {
      title: 'Centros de salvamento',
      detail: 'Os números podem mudar: confirme os das suas águas antes de largar.',
      sources: 'Fontes dos números de salvamento',
    },
  },
});
