import { defineText } from '../define-text';

export const dateTime = defineText({
  en: {
    choose: 'Choose a time',
    clear: 'Remove the time',
    example: 'day/month/year hh:mm',
    problems: {
      unreadable: 'Type a date and time, such as 7/1/2027 17:30.',
      no_time: 'Add the time of day, such as 17:30.',
      no_such_date: 'There is no such date. The day comes first, then the month.',
      no_such_time: 'There is no such time. Hours run from 0 to 23, and minutes to 59.',
      clocks_change: 'The clocks change at that hour. Give it in UTC, such as 01:30 UTC.',
    },
  },
  es: {
    choose: 'Elegir la hora',
    clear: 'Quitar la hora',
    example: 'día/mes/año hh:mm',
    problems: {
      unreadable: 'Escribe la fecha y la hora, por ejemplo 7/1/2027 17:30.',
      no_time: 'Añade la hora, por ejemplo 17:30.',
      no_such_date: 'Esa fecha no existe. Primero va el día y después el mes.',
      no_such_time: 'Esa hora no existe. Las horas van de 0 a 23, y los minutos hasta 59.',
      clocks_change: 'Coincide con el cambio de hora. Indícala en UTC, por ejemplo 01:30 UTC.',
    },
  },
  pt: {
    choose: 'Escolher a hora',
    clear: 'Retirar a hora',
    example: 'dia/mês/ano hh:mm',
    problems: {
      unreadable: 'Escreva a data e a hora, por exemplo 7/1/2027 17:30.',
      no_time: 'Acrescente a hora, por exemplo 17:30.',
      no_such_date: 'Essa data não existe. Primeiro vem o dia e depois o mês.',
      no_such_time: 'Essa hora não existe. As horas vão de 0 a 23, e os minutos até 59.',
      clocks_change: 'Coincide com a mudança de hora. Indique-a em UTC, por exemplo 01:30 UTC.',
    },
  },
});
