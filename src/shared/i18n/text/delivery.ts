import { defineText } from '../define-text';

export const delivery = defineText({
  en: {
    opened: 'opened {{time}}',
    bothSent: 'Push and email sent',
    push: {
      queued: 'Push queued',
      retrying: 'Push not sent yet, trying again',
      sent: 'Push sent',
      failed: 'Push failed',
      not_configured: 'Push not configured',
      no_device: 'No phone registered for push',
    },
    mail: {
      queued: 'Email queued',
      retrying: 'Email not sent yet, trying again',
      sent: 'Email sent',
      failed: 'Email failed',
      not_configured: 'Email not configured',
    },
  },
  es: {
    opened: 'abierto {{time}}',
    bothSent: 'Notificación y correo enviados',
    push: {
      queued: 'Notificación en cola',
      retrying: 'Notificación aún sin enviar, reintentando',
      sent: 'Notificación enviada',
      failed: 'La notificación falló',
      not_configured: 'Notificaciones sin configurar',
      no_device: 'Sin teléfono para notificaciones',
    },
    mail: {
      queued: 'Correo en cola',
      retrying: 'Correo aún sin enviar, reintentando',
      sent: 'Correo enviado',
      failed: 'El correo falló',
      not_configured: 'Correo sin configurar',
    },
  },
  pt: {
    opened: 'aberto {{time}}',
    bothSent: 'Notificação e email enviados',
    push: {
      queued: 'Notificação em fila',
      retrying: 'Notificação por enviar, a tentar de novo',
      sent: 'Notificação enviada',
      failed: 'A notificação falhou',
      not_configured: 'Notificações não configuradas',
      no_device: 'Sem telemóvel para notificações',
    },
    mail: {
      queued: 'Email em fila',
      retrying: 'Email por enviar, a tentar de novo',
      sent: 'Email enviado',
      failed: 'O email falhou',
      not_configured: 'Email não configurado',
    },
  },
});
