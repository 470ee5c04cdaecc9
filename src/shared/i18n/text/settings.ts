import { defineText } from '../define-text';

export const settings = defineText({
  en: {
    title: 'Settings',
    safety: 'Safety',
    account: 'Account',
    contactsDetail: 'Who is told of your SOS',
    profile: {
      title: 'Profile',
      name: 'Name',
      nameHint: 'As your family and the rescue team will see it.',
      phone: 'Phone (optional)',
      phoneHint: 'With the country code, so that the rescue team can call you.',
      vessel: 'Vessel name (optional)',
      vesselHint: 'Goes in your Mayday script, and to nearby vessels in an SOS.',
    },
    signOut: {
      action: 'Sign out',
      title: 'Sign out of this phone?',
      message:
        'It cannot send an SOS or receive alerts until you sign in again. Your other devices stay signed in.',
      confirm: 'Yes, sign out',
    },
  },
  es: {
    title: 'Ajustes',
    safety: 'Seguridad',
    account: 'Cuenta',
    contactsDetail: 'Quién recibe tu SOS',
    profile: {
      title: 'Perfil',
      name: 'Nombre',
      nameHint: 'Tal como lo verán tu familia y el equipo de rescate.',
      phone: 'Teléfono (opcional)',
      phoneHint: 'Con el prefijo del país, para que el equipo de rescate pueda llamarte.',
      vessel: 'Nombre de la embarcación (opcional)',
      vesselHint: 'Aparece en tu guion Mayday y lo ven las embarcaciones cercanas en un SOS.',
    },
    signOut: {
      action: 'Cerrar sesión',
      title: '¿Cerrar sesión en este teléfono?',
      message:
        'Este teléfono no podrá enviar un SOS ni recibir alertas hasta que vuelvas a iniciar sesión. Tus otros dispositivos mantienen la sesión.',
      confirm: 'Sí, cerrar sesión',
    },
  },
  pt: {
    title: 'Definições',
    safety: 'Segurança',
    account: 'Conta',
    contactsDetail: 'Quem recebe o seu SOS',
    profile: {
      title: 'Perfil',
      name: 'Nome',
      nameHint: 'Tal como a sua família e a equipa de salvamento o verão.',
      phone: 'Telefone (opcional)',
      phoneHint: 'Com o indicativo do país, para a equipa de salvamento lhe poder ligar.',
      vessel: 'Nome da embarcação (opcional)',
      vesselHint: 'Aparece no seu guião Mayday e é visto pelas embarcações próximas num SOS.',
    },
    signOut: {
      action: 'Terminar sessão',
      title: 'Terminar sessão neste telemóvel?',
      message:
        'Este telemóvel não poderá enviar um SOS nem receber alertas até voltar a iniciar sessão. Os seus outros dispositivos mantêm a sessão.',
      confirm: 'Sim, terminar sessão',
    },
  },
});
