import { defineText } from '../define-text';

export const contacts = defineText({
  en: {
    title: 'Contacts',
    intro: 'Your contacts are told of your SOS, and can follow the trips that you choose them for.',
    email: 'Contact’s email',
    invite: 'Invite',
    mine: 'Your emergency contacts',
    theirs: 'You are a contact for',
    active: 'Active',
    pending: 'Pending',
    stale: 'This list may be out of date',
    pendingNote:
      'A pending contact gets alerts by email only, until they sign in with that address. Only a real SOS tells them your position.',
    invitation: {
      queued: 'invitation queued',
      sent: 'invitation sent',
      failed: 'invitation failed: check the address',
      not_configured: 'this server cannot send email',
    },
    none: { title: 'No contacts yet', message: 'Invite someone ashore who would raise the alarm for you.' },
    revoke: {
      title: 'Remove {{name}}',
      message: 'They stop getting your alerts and seeing your trips at once.',
      confirm: 'Remove contact',
    },
    leave: {
      title: 'Stop being a contact for {{name}}',
      message: 'You will no longer get their SOS or see their trips.',
      confirm: 'Stop being their contact',
    },
  },
  es: {
    title: 'Contactos',
    intro: 'Tus contactos reciben tu SOS y pueden seguir las travesías para las que los elijas.',
    email: 'Correo del contacto',
    invite: 'Invitar',
    mine: 'Tus contactos de emergencia',
    theirs: 'Eres contacto de',
    active: 'Activo',
    pending: 'Pendiente',
    stale: 'Esta lista puede no estar al día',
    pendingNote:
      'Un contacto pendiente solo recibe alertas por correo hasta que inicie sesión con esa dirección. Solo un SOS real le indica tu posición.',
    invitation: {
      queued: 'invitación en cola',
      sent: 'invitación enviada',
      failed: 'la invitación falló: revisa la dirección',
      not_configured: 'este servidor no puede enviar correo',
    },
    none: {
      title: 'Aún no tienes contactos',
      message: 'Invita a alguien en tierra que daría la alarma por ti.',
    },
    revoke: {
      title: 'Quitar a {{name}}',
      message: 'Dejará de recibir tus alertas y de ver tus travesías de inmediato.',
      confirm: 'Quitar contacto',
    },
    leave: {
      title: 'Dejar de ser contacto de {{name}}',
      message: 'Ya no recibirás su SOS ni verás sus travesías.',
      confirm: 'Dejar de ser su contacto',
    },
  },
  pt: {
    title: 'Contactos',
    intro: 'Os seus contactos recebem o seu SOS e podem seguir as viagens para as quais os escolher.',
    email: 'Email do contacto',
    invite: 'Convidar',
    mine: 'Os seus contactos de emergência',
    theirs: 'É contacto de',
    active: 'Ativo',
    pending: 'Pendente',
    stale: 'Esta lista pode estar desatualizada',
    pendingNote:
      'Um contacto pendente só recebe alertas por email até iniciar sessão com esse endereço. Só um SOS real lhe indica a sua posição.',
    invitation: {
      queued: 'convite em fila',
      sent: 'convite enviado',
      failed: 'o convite falhou: verifique o endereço',
      not_configured: 'este servidor não consegue enviar email',
    },
    none: { title: 'Ainda não tem contactos', message: 'Convide alguém em terra que daria o alarme por si.' },
    revoke: {
      title: 'Remover {{name}}',
      message: 'Deixa de receber os seus alertas e de ver as suas viagens de imediato.',
      confirm: 'Remover contacto',
    },
    leave: {
      title: 'Deixar de ser contacto de {{name}}',
      message: 'Deixa de receber o SOS e de ver as viagens desta pessoa.',
      confirm: 'Deixar de ser contacto',
    },
  },
});
