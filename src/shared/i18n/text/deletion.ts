import { defineText } from '../define-text';

export const deletion = defineText({
  en: {
    title: 'Delete account',
    removed: {
      title: 'Your data is deleted',
      detail:
        'Your login, profile, trips, positions, waypoints and drifts go from the server and from this phone.',
    },
    contacts: {
      title: 'Your contacts are unlinked',
      detail:
        'You can no longer send an SOS, and you will not hear of theirs. They are not told, so let them know.',
    },
    kept: {
      title: 'Alerts are kept for a year',
      detail: 'Their times and positions stay as rescue records, with nothing that names you.',
    },
    subscription: 'Deleting the account does not stop your subscription. Cancel it in the store first.',
    action: 'Delete my account',
    question: 'Delete your account for good?',
    final: 'The account of {{email}} cannot be brought back.',
    confirm: 'Yes, delete it',
    local: {
      message: 'If the account is already deleted, this phone still has a copy of its data.',
      action: 'Erase this phone’s copy',
      question: 'Erase this phone’s copy?',
      consequence:
        'Anything not sent yet is lost, and you are signed out. Nothing is deleted from the server.',
      confirm: 'Yes, erase it',
    },
  },
  es: {
    title: 'Eliminar cuenta',
    removed: {
      title: 'Tus datos se eliminan',
      detail:
        'Tu acceso, perfil, travesías, posiciones, waypoints y derivas se borran del servidor y de este teléfono.',
    },
    contacts: {
      title: 'Tus contactos se desvinculan',
      detail: 'Ya no podrás enviar un SOS ni sabrás de los suyos. No se les avisa, así que díselo tú.',
    },
    kept: {
      title: 'Las alertas se guardan un año',
      detail: 'Sus horas y posiciones quedan como registro de rescate, sin nada que te nombre.',
    },
    subscription: 'Eliminar la cuenta no detiene tu suscripción. Cancélala antes en la tienda.',
    action: 'Eliminar mi cuenta',
    question: '¿Eliminar tu cuenta para siempre?',
    final: 'La cuenta de {{email}} no se podrá recuperar.',
    confirm: 'Sí, eliminarla',
    local: {
      message: 'Si la cuenta ya está eliminada, este teléfono aún guarda una copia de sus datos.',
      action: 'Borrar la copia del teléfono',
      question: '¿Borrar la copia de este teléfono?',
      consequence:
        'Se pierde lo que aún no se haya enviado y se cierra tu sesión. No se elimina nada del servidor.',
      confirm: 'Sí, borrarla',
    },
  },
  pt: {
    title: 'Eliminar conta',
    removed: {
      title: 'Os seus dados são eliminados',
      detail:
        'O seu acesso, perfil, viagens, posições, waypoints e derivas são apagados do servidor e deste telefone.',
    },
    contacts: {
      title: 'Os seus contactos são desassociados',
      detail: 'Deixa de poder enviar um SOS e de saber dos deles. Não são avisados, por isso informe-os.',
    },
    kept: {
      title: 'Os alertas ficam guardados um ano',
      detail: 'As horas e posições ficam como registo de salvamento, sem nada que indique quem é.',
    },
    subscription: 'Eliminar a conta não termina a sua subscrição. Cancele-a primeiro na loja.',
    action: 'Eliminar a minha conta',
    question: 'Eliminar a sua conta de vez?',
    final: 'A conta de {{email}} não poderá ser recuperada.',
    confirm: 'Sim, eliminar',
    local: {
      message: 'Se a conta já foi eliminada, este telemóvel ainda guarda uma cópia dos dados.',
      action: 'Apagar a cópia do telemóvel',
      question: 'Apagar a cópia deste telemóvel?',
      consequence:
        'Perde-se o que ainda está por enviar e a sua sessão termina. Nada é eliminado do servidor.',
      confirm: 'Sim, apagar',
    },
  },
});
