import { defineText } from '../define-text';

export const desk = defineText({
  en: {
    title: 'Rescue console',
    tab: {
      waiting: '{{count}} WAITING',
      notUpdating: 'NOT UPDATING',
      noSound: 'NO SOUND',
      fault: 'FAULT',
      offWatch: 'NOT ON WATCH',
    },
    goToWaiting: 'Waiting: {{name}}',
    moreWaiting: 'and {{more}} more',
    showMore: 'Show {{hiddenCount}} more',
    search: {
      label: 'Find by name, vessel or phone',
      shown: 'Showing {{found}} of {{all}}',
      clear: 'Clear the search',
      none: 'No match',
      hint: {
        open: 'Try part of the name, or look among the closed incidents.',
        closed: 'Try part of the name, or look among the open incidents.',
      },
    },
    testAlarm: 'Test the alarm',
    allowSound: 'Turn sound on',
    signInAgain: 'Sign in again',
    open: {
      title: 'Open incidents',
      none: 'No open incidents',
      hint: 'Keep this tab open. It sounds when an SOS or a report arrives.',
    },
    closed: {
      title: 'Closed incidents',
      none: 'Nothing closed yet',
      hint: 'Incidents that you close are kept here, and can be reopened.',
    },
    unknown: { title: 'Queue unknown', message: 'There may be incidents that this console cannot see.' },
    idle: {
      title: 'No incident selected',
      message: 'Choose one from the list, or click the chart to run a drift from that point.',
    },
    crashed: { title: 'This part stopped working', message: 'The alarm still sounds for a new incident.' },
    chart: {
      label: 'Chart of incidents',
      centre: 'Centre the chart',
      all: 'Show all incidents',
      unplaced: 'This incident has no position, and is not on the chart',
      demo: 'DEMO drift: not for a real search',
    },
    vitals: {
      queue: 'Queue {{age}}',
      sweep: 'Silence check {{age}}',
      sea: 'Sea data until {{time}}',
      seaEnded: 'Sea data ended {{time}}',
      noSea: 'No sea data for drifts',
      demo: 'DEMO',
    },
    account: {
      title: 'Language and sign-out',
      signOut: 'Sign out',
      warning: 'Once you sign out, this console no longer sounds.',
    },
    refusal: {
      title: 'For the rescue team only',
      message: '{{email}} is not an operator. Ask your administrator for access, or use another account.',
    },
    faults: {
      lapsed: {
        title: 'Your sign-in has lapsed.',
        message: 'A new SOS will not show here until you sign in.',
      },
      polling: {
        title: 'The queue is not updating.',
        message: 'A new SOS will not show here. Check the connection; the console keeps trying.',
      },
      sound: { title: 'The browser is blocking sound.', message: 'You will not hear an SOS.' },
      sweep: {
        title: 'The silence check has stopped.',
        message: 'Silent trips go unnoticed and failed messages are not retried. Call your administrator.',
      },
      push_unset: {
        title: 'Push is not set up.',
        message: 'Phones do not ring for an SOS. Call contacts and vessels yourself.',
      },
      push_failing: {
        title: 'Push is failing.',
        message: 'Phones may not ring for an SOS. Call contacts and vessels yourself.',
      },
      mail_unset: {
        title: 'Email is not set up.',
        message: 'Nobody gets alerts or drifts by email. Call your administrator.',
      },
      mail_failing: {
        title: 'Email is failing.',
        message: 'Alerts and drifts by email wait until it works again. Call your administrator.',
      },
    },
  },
  es: {
    title: 'Consola de rescate',
    tab: {
      waiting: '{{count}} EN ESPERA',
      notUpdating: 'SIN ACTUALIZAR',
      noSound: 'SIN SONIDO',
      fault: 'AVERÍA',
      offWatch: 'SIN GUARDIA',
    },
    goToWaiting: 'En espera: {{name}}',
    moreWaiting: 'y {{more}} más',
    showMore: 'Mostrar {{hiddenCount}} más',
    search: {
      label: 'Buscar nombre, barco o teléfono',
      shown: 'A la vista: {{found}} de {{all}}',
      clear: 'Borrar la búsqueda',
      none: 'Sin coincidencias',
      hint: {
        open: 'Prueba con parte del nombre o mira en los incidentes cerrados.',
        closed: 'Prueba con parte del nombre o mira en los incidentes abiertos.',
      },
    },
    testAlarm: 'Probar la alarma',
    allowSound: 'Activar el sonido',
    signInAgain: 'Volver a iniciar sesión',
    open: {
      title: 'Incidentes abiertos',
      none: 'No hay incidentes abiertos',
      hint: 'Deja esta pestaña abierta. Sonará cuando llegue un SOS o un aviso.',
    },
    closed: {
      title: 'Incidentes cerrados',
      none: 'Aún no hay ninguno',
      hint: 'Los incidentes que cierres se guardan aquí y se pueden reabrir.',
    },
    unknown: { title: 'Cola desconocida', message: 'Puede haber incidentes que esta consola no ve.' },
    idle: {
      title: 'Ningún incidente seleccionado',
      message: 'Elige uno de la lista o haz clic en la carta para calcular una deriva desde ese punto.',
    },
    crashed: {
      title: 'Esta parte ha dejado de funcionar',
      message: 'La alarma sigue sonando si llega un incidente.',
    },
    chart: {
      label: 'Carta de incidentes',
      centre: 'Centrar la carta',
      all: 'Ver todos los incidentes',
      unplaced: 'Este incidente no tiene posición y no está en la carta',
      demo: 'Deriva DEMO: no sirve para una búsqueda real',
    },
    vitals: {
      queue: 'Cola {{age}}',
      sweep: 'Control de silencio {{age}}',
      sea: 'Datos del mar hasta {{time}}',
      seaEnded: 'Datos del mar agotados: {{time}}',
      noSea: 'Sin datos del mar para derivas',
      demo: 'DEMO',
    },
    account: {
      title: 'Idioma y cierre de sesión',
      signOut: 'Cerrar sesión',
      warning: 'Al cerrar sesión, esta consola deja de sonar.',
    },
    refusal: {
      title: 'Solo para el equipo de rescate',
      message: '{{email}} no es una cuenta de operador. Pide acceso a tu administrador o usa otra cuenta.',
    },
    faults: {
      lapsed: {
        title: 'Tu sesión ha caducado.',
        message: 'Un SOS nuevo no aparecerá aquí hasta que inicies sesión.',
      },
      polling: {
        title: 'La cola no se actualiza.',
        message: 'Un SOS nuevo no aparecerá aquí. Revisa la conexión; la consola sigue intentándolo.',
      },
      sound: { title: 'El navegador bloquea el sonido.', message: 'No oirás un SOS.' },
      sweep: {
        title: 'El control de silencio se ha detenido.',
        message: 'No se detectan travesías sin señal ni se reintentan los envíos. Llama a tu administrador.',
      },
      push_unset: {
        title: 'Las notificaciones no están configuradas.',
        message: 'Los teléfonos no suenan con un SOS. Llama tú a contactos y embarcaciones.',
      },
      push_failing: {
        title: 'Las notificaciones están fallando.',
        message: 'Puede que los teléfonos no suenen con un SOS. Llama tú a contactos y embarcaciones.',
      },
      mail_unset: {
        title: 'El correo no está configurado.',
        message: 'Nadie recibe alertas ni derivas por correo. Llama a tu administrador.',
      },
      mail_failing: {
        title: 'El correo está fallando.',
        message: 'Las alertas y derivas por correo esperan a que vuelva. Llama a tu administrador.',
      },
    },
  },
  pt: {
    title: 'Consola de salvamento',
    tab: {
      waiting: '{{count}} EM ESPERA',
      notUpdating: 'SEM ATUALIZAR',
      noSound: 'SEM SOM',
      fault: 'AVARIA',
      offWatch: 'SEM VIGIA',
    },
    goToWaiting: 'Em espera: {{name}}',
    moreWaiting: 'e mais {{more}}',
    showMore: 'Mostrar mais {{hiddenCount}}',
    search: {
      label: 'Procurar nome, barco ou telefone',
      shown: 'A mostrar {{found}} de {{all}}',
      clear: 'Limpar a pesquisa',
      none: 'Sem resultados',
      hint: {
        open: 'Tente parte do nome ou veja nas ocorrências encerradas.',
        closed: 'Tente parte do nome ou veja nas ocorrências abertas.',
      },
    },
    testAlarm: 'Testar o alarme',
    allowSound: 'Ligar o som',
    signInAgain: 'Voltar a iniciar sessão',
    open: {
      title: 'Ocorrências abertas',
      none: 'Sem ocorrências abertas',
      hint: 'Deixe este separador aberto. Toca quando chegar um SOS ou um aviso.',
    },
    closed: {
      title: 'Ocorrências encerradas',
      none: 'Ainda não há nenhuma',
      hint: 'As ocorrências que encerrar ficam aqui e podem ser reabertas.',
    },
    unknown: { title: 'Fila desconhecida', message: 'Pode haver ocorrências que esta consola não vê.' },
    idle: {
      title: 'Nenhuma ocorrência selecionada',
      message: 'Escolha uma da lista ou clique na carta para calcular uma deriva a partir desse ponto.',
    },
    crashed: {
      title: 'Esta parte deixou de funcionar',
      message: 'O alarme continua a tocar se chegar uma ocorrência.',
    },
    chart: {
      label: 'Carta de ocorrências',
      centre: 'Centrar a carta',
      all: 'Ver todas as ocorrências',
      unplaced: 'Esta ocorrência não tem posição e não está na carta',
      demo: 'Deriva DEMO: não serve para uma busca real',
    },
    vitals: {
      queue: 'Fila {{age}}',
      sweep: 'Controlo de silêncio {{age}}',
      sea: 'Dados do mar até {{time}}',
      seaEnded: 'Dados do mar esgotados: {{time}}',
      noSea: 'Sem dados do mar para derivas',
      demo: 'DEMO',
    },
    account: {
      title: 'Idioma e fim de sessão',
      signOut: 'Terminar sessão',
      warning: 'Ao terminar a sessão, esta consola deixa de tocar.',
    },
    refusal: {
      title: 'Só para a equipa de salvamento',
      message: '{{email}} não é uma conta de operador. Peça acesso ao seu administrador ou use outra conta.',
    },
    faults: {
      lapsed: {
        title: 'A sua sessão expirou.',
        message: 'Um novo SOS não aparece aqui enquanto não iniciar sessão.',
      },
      polling: {
        title: 'A fila não está a ser atualizada.',
        message: 'Um novo SOS não aparece aqui. Verifique a ligação; a consola continua a tentar.',
      },
      sound: { title: 'O navegador está a bloquear o som.', message: 'Não vai ouvir um SOS.' },
      sweep: {
        title: 'O controlo de silêncio parou.',
        message: 'Não se detetam viagens sem sinal nem se repetem os envios. Ligue ao seu administrador.',
      },
      push_unset: {
        title: 'As notificações não estão configuradas.',
        message: 'Os telefones não tocam com um SOS. Ligue aos contactos e às embarcações.',
      },
      push_failing: {
        title: 'As notificações estão a falhar.',
        message: 'Os telefones podem não tocar com um SOS. Ligue aos contactos e às embarcações.',
      },
      mail_unset: {
        title: 'O email não está configurado.',
        message: 'Ninguém recebe alertas nem derivas por email. Ligue ao seu administrador.',
      },
      mail_failing: {
        title: 'O email está a falhar.',
        message: 'Os alertas e as derivas por email esperam que volte. Ligue ao seu administrador.',
      },
    },
  },
});
