import { defineText } from '../define-text';

export const coordinates = defineText({
  en: {
    label: 'Position',
    example: 'For example 42 10.84 N 9 2.31 W, or 42.1807, -9.0385',
    readAs: 'Read as {{position}}',
    tapChart: 'Tap the chart, or type the position.',
    useOwn: 'Use my position',
    problems: {
      empty: 'Enter a position, such as 42 10.84 N 9 2.31 W.',
      unreadable: 'This cannot be read as a position. Write it like 42 10.84 N 9 2.31 W.',
      incomplete: 'This looks like one coordinate. Give the latitude, a space, and the longitude.',
      unclear_split:
        'It is not clear where the latitude ends. Put N or S after it, and E or W after the longitude.',
      no_hemisphere: 'A hemisphere is missing. Add N or S to the latitude, and E or W to the longitude.',
      same_axis: 'These are two latitudes or two longitudes. One needs N or S, the other E or W.',
      sign_conflict: 'The sign and the letter disagree. Minus means south or west: keep only one of them.',
      minutes_range: 'Minutes and seconds must be less than 60.',
      latitude_range: 'Latitude cannot be more than 90°. It goes before the longitude.',
      longitude_range: 'Longitude cannot be more than 180°.',
    },
  },
  es: {
    label: 'Posición',
    example: 'Por ejemplo 42 10,84 N 9 2,31 W, o 42.1807, -9.0385',
    readAs: 'Se lee {{position}}',
    tapChart: 'Toca la carta o escribe la posición.',
    useOwn: 'Usar mi posición',
    problems: {
      empty: 'Escribe una posición, como 42 10,84 N 9 2,31 W.',
      unreadable: 'No se puede leer como posición. Escríbela así: 42 10,84 N 9 2,31 W.',
      incomplete: 'Parece una sola coordenada. Escribe la latitud, un espacio y la longitud.',
      unclear_split: 'No está claro dónde acaba la latitud. Pon N o S tras ella, y E o W tras la longitud.',
      no_hemisphere: 'Falta un hemisferio. Añade N o S a la latitud, y E o W a la longitud.',
      same_axis: 'Son dos latitudes o dos longitudes. Una lleva N o S; la otra, E o W.',
      sign_conflict:
        'El signo y la letra no coinciden. El menos indica sur u oeste: deja solo uno de los dos.',
      minutes_range: 'Los minutos y los segundos deben ser menores de 60.',
      latitude_range: 'La latitud no puede pasar de 90°. Va antes que la longitud.',
      longitude_range: 'La longitud no puede pasar de 180°.',
    },
  },
  pt: {
    label: 'Posição',
    example: 'Por exemplo 42 10,84 N 9 2,31 W, ou 42.1807, -9.0385',
    readAs: 'Lê-se {{position}}',
    tapChart: 'Toque na carta ou escreva a posição.',
    useOwn: 'Usar a minha posição',
    problems: {
      empty: 'Escreva uma posição, como 42 10,84 N 9 2,31 W.',
      unreadable: 'Não é possível ler isto como posição. Escreva-a assim: 42 10,84 N 9 2,31 W.',
      incomplete: 'Parece uma só coordenada. Escreva a latitude, um espaço e a longitude.',
      unclear_split:
        'Não é claro onde acaba a latitude. Ponha N ou S depois dela, e E ou W depois da longitude.',
      no_hemisphere: 'Falta um hemisfério. Junte N ou S à latitude, e E ou W à longitude.',
      same_axis: 'São duas latitudes ou duas longitudes. Uma leva N ou S; a outra, E ou W.',
      sign_conflict: 'O sinal e a letra não coincidem. O menos indica sul ou oeste: deixe só um dos dois.',
      minutes_range: 'Os minutos e os segundos têm de ser inferiores a 60.',
      latitude_range: 'A latitude não pode passar de 90°. Vem antes da longitude.',
      longitude_range: 'A longitude não pode passar de 180°.',
    },
  },
});
