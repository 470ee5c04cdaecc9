import { defineText } from '../define-text';

export const onboarding = defineText({
  en: {
    later: 'Not now',
    disclaimer: {
      title: 'A support tool, not a lifeline',
      body: 'Vigiamar does not replace official safety communication or required equipment. In danger, call on VHF channel 16 first.',
      coverage: 'It needs mobile data. With no signal, your SOS is saved and goes when coverage returns.',
      accept: 'I understand and accept',
    },
    location: {
      title: 'Let help find you',
      body: 'Allow location “Always”, so that a trip or an SOS keeps sending your position with the screen off.',
      more: 'Others see it only during a trip or an alert that you start.',
      allow: 'Allow location',
    },
    notifications: {
      title: 'Hear it when someone needs help',
      body: 'An SOS from your family or a nearby vessel rings with its own alarm.',
      more: 'Without notifications, alerts reach you here only while the app is open.',
      allow: 'Allow notifications',
    },
    trial: {
      title_zero: 'You are on the Free plan',
      title_one: 'You have {{count}} day of Pro',
      title_other: 'You have {{count}} days of Pro',
      body: 'Pro has the 3-day forecast, seabed depth, waypoints and drift. Nothing is charged when the trial ends.',
      more: 'SOS and live tracking are always free. Before you sail, add a contact and run a test SOS.',
      start: 'Get started',
    },
  },
  es: {
    later: 'Ahora no',
    disclaimer: {
      title: 'Un apoyo, no un salvavidas',
      body: 'Vigiamar no sustituye a las comunicaciones oficiales de socorro ni al equipo obligatorio. En peligro, llama primero por el canal 16 de VHF.',
      coverage: 'Necesita datos móviles. Sin cobertura, tu SOS se guarda y sale cuando vuelve la señal.',
      accept: 'Lo entiendo y acepto',
    },
    location: {
      title: 'Deja que te encuentren',
      body: 'Permite la ubicación «Siempre» para que una travesía o un SOS sigan enviando tu posición con la pantalla apagada.',
      more: 'Solo la ven otros durante una travesía o una alerta que tú inicies.',
      allow: 'Permitir ubicación',
    },
    notifications: {
      title: 'Entérate si alguien pide auxilio',
      body: 'Un SOS de tu familia o de una embarcación cercana suena con su propia alarma.',
      more: 'Sin notificaciones, las alertas solo llegan aquí con la app abierta.',
      allow: 'Permitir notificaciones',
    },
    trial: {
      title_zero: 'Tienes el plan Gratis',
      title_one: 'Tienes {{count}} día de Pro',
      title_other: 'Tienes {{count}} días de Pro',
      body: 'Pro incluye previsión a 3 días, profundidad, waypoints y deriva. No se cobra nada al acabar el periodo de prueba.',
      more: 'El SOS y el seguimiento son siempre gratis. Antes de zarpar, añade un contacto y haz un SOS de prueba.',
      start: 'Empezar',
    },
  },
  pt: {
    later: 'Agora não',
    disclaimer: {
      title: 'Um apoio, não um salva-vidas',
      body: 'A Vigiamar não substitui as comunicações oficiais de socorro nem o equipamento obrigatório. Em perigo, chame primeiro no canal 16 de VHF.',
      coverage: 'Precisa de dados móveis. Sem rede, o seu SOS fica guardado e segue quando o sinal voltar.',
      accept: 'Compreendo e aceito',
    },
    location: {
      title: 'Deixe que o encontrem',
      body: 'Permita a localização «Sempre» para que uma viagem ou um SOS continuem a enviar a sua posição com o ecrã desligado.',
      more: 'Só é vista por outros durante uma viagem ou um alerta iniciado por si.',
      allow: 'Permitir localização',
    },
    notifications: {
      title: 'Saiba quando alguém pede socorro',
      body: 'Um SOS da sua família ou de uma embarcação próxima toca com um alarme próprio.',
      more: 'Sem notificações, os alertas só chegam aqui com a app aberta.',
      allow: 'Permitir notificações',
    },
    trial: {
      title_zero: 'Tem o plano Grátis',
      title_one: 'Tem {{count}} dia de Pro',
      title_other: 'Tem {{count}} dias de Pro',
      body: 'O Pro inclui previsão a 3 dias, profundidade, waypoints e deriva. Nada é cobrado no fim do período experimental.',
      more: 'O SOS e o seguimento são sempre grátis. Antes de largar, adicione um contacto e faça um SOS de teste.',
      start: 'Começar',
    },
  },
});
